import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { Task } from '@/domain/task';
import { useIsLocked } from '@/hooks/useAccessState';
import { openPaywall } from '@/services/navigation';
import { SCREEN_PADDING } from '@/theme/dimensions';

interface ActionBarProps {
  task: Task;
  onDelay: () => void;
  onDecide: () => void;
  onDone: () => void;
}

export function ActionBar({ task, onDelay, onDecide, onDone }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = useIsLocked();

  if (isLocked) {
    return (
      <View style={styles.bar}>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('now.locked.hint')}
        </AppText>
        <Button icon="lock-open" label={t('now.locked.unlock')} onPress={openPaywall} />
      </View>
    );
  }
  return (
    <View style={[styles.bar, styles.row]}>
      <Button
        variant="secondary"
        icon="time-outline"
        label={t('now.delay.action')}
        onPress={onDelay}
        style={styles.secondary}
      />
      {task.type === 'orange' ? (
        <Button
          // A separate instance, so that the second tap of a double tap on Done is ignored.
          key="decide"
          icon="git-branch-outline"
          label={t('now.decide.action')}
          onPress={onDecide}
          style={styles.primary}
        />
      ) : (
        <Button icon="checkmark" label={t('common.done')} onPress={onDone} style={styles.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 2 },
});
