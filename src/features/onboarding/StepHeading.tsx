import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme/dimensions';

export function StepHeading({ title, message }: { title: string; message?: string }): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.heading}>
      <AppText variant={isCompact ? 'sheetTitle' : 'screenTitle'} role="heading">
        {title}
      </AppText>
      {message && <AppText color="textSecondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
});
