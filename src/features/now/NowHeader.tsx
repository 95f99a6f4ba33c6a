import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useTaskContext } from '@/hooks/useTaskContext';
import { spacing } from '@/theme/dimensions';

import { ContextSheet } from './ContextSheet';
import { Notice } from './Notice';

export function NowHeader(): ReactElement {
  const { t } = useTranslation();
  const context = useTaskContext(useQueueQuery().currentContextId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = context?.name ?? t('common.anywhere');

  return (
    <>
      <ScreenHeader title={t('common.tabs.now')}>
        <View style={styles.controls}>
          <Chip
            role="button"
            label={name}
            accessibilityLabel={t('now.context.current', { name })}
            dotColor={context?.colour}
            icon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </View>
      </ScreenHeader>
      <Notice />
      {isSheetOpen && <ContextSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
