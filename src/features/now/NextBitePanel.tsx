import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { countDoneBites, getNextBite, type Task } from '@/domain/task';

import { CardPanel } from './CardPanel';

export function NextBitePanel({
  task,
  onShowNextTask,
}: {
  task: Task;
  onShowNextTask?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const doneCount = countDoneBites(task);
  return (
    <CardPanel tone="elephant">
      <AppText variant="sectionLabel" color="elephant">
        {t('now.nextBite', { position: doneCount + 1, total: task.bites.length })}
      </AppText>
      <AppText variant="panelTitle" accessibilityLiveRegion="polite">
        {getNextBite(task)?.title}
      </AppText>
      <ProgressBar value={doneCount} total={task.bites.length} tone="elephant" />
      {onShowNextTask && (
        <Button
          variant="surface"
          size="small"
          label={t('now.enoughForNow')}
          onPress={onShowNextTask}
          style={styles.button}
        />
      )}
    </CardPanel>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 6 },
});
