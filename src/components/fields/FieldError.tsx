import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage, type ErrorCode } from '@/hooks/useErrorMessage';

import { AppText } from '../AppText';
import { ErrorAnchor } from './ErrorAnchor';

export function FieldError({ code }: { code: ErrorCode | undefined }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  if (!code) return null;
  return (
    <View style={styles.error}>
      <ErrorAnchor size={18} />
      <AppText variant="detail" color="danger" style={styles.message}>
        {getErrorMessage(code)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
