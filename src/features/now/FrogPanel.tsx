import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getFrogTimerEndTime } from '@/domain/frog';
import type { Task } from '@/domain/task';
import { HOUR_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useTaskAction } from '@/hooks/useTaskAction';
import { createThemedStyles } from '@/theme/useTheme';

import { cardPanelStyles } from './CardPanel';
import { FrogTimer } from './FrogTimer';
import { useStartFrogTimer } from './useStartFrogTimer';

const FINISHED_STATE_DURATION_MS = HOUR_MS;

export function FrogPanel({
  task,
  onShowNextTask,
}: {
  task: Task;
  onShowNextTask: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const runTaskAction = useTaskAction();
  const startTimer = useStartFrogTimer(task.id);
  const [wasStopped, setWasStopped] = useState(false);
  const endTime = getFrogTimerEndTime(task);

  function stopTimer(onSaved: () => void): void {
    runTaskAction((actions) => actions.stopFrogTimer(task.id), { onSaved });
  }

  if (endTime !== null && now < endTime + FINISHED_STATE_DURATION_MS) {
    return (
      <FrogTimer
        endTime={endTime}
        onStop={() => stopTimer(() => setWasStopped(true))}
        onRestart={startTimer}
        onShowNextTask={() => stopTimer(onShowNextTask)}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('now.frog.start')}
      onPress={startTimer}
      style={[cardPanelStyles.panel, styles.startButton]}
    >
      <Icon name="play-circle" size={24} color="frog" />
      <View style={styles.text}>
        <AppText variant="rowTitle" color="frog">
          {t('now.frog.start')}
        </AppText>
        {wasStopped && (
          <AppText variant="detail" color="frog">
            {t('now.frog.stopped')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  startButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.frogTint,
  },
  text: { flex: 1 },
}));
