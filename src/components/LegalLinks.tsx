import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';

/** A centred row of `children`, then Terms and Privacy. */
export function LegalLinks({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {children}
      <Button
        variant="text"
        size="small"
        label={t('common.terms')}
        onPress={() => router.navigate('/terms')}
      />
      <Button
        variant="text"
        size="small"
        label={t('common.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
