import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { FROG_TIMER_DURATION_MS } from '@/domain/frog';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/dimensions';

import { CardPanel } from './CardPanel';
import { useSecondsUntil } from './useSecondsUntil';

const TOTAL_SECONDS = FROG_TIMER_DURATION_MS / 1000;

const MIN_MESSAGE_WIDTH = 100;

interface FrogTimerProps {
  endTime: number;
  onStop: () => void;
  onRestart: () => void;
  onShowNextTask: () => void;
}

export function FrogTimer({
  endTime,
  onStop,
  onRestart,
  onShowNextTask,
}: FrogTimerProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // The limit applies when the phone's clock was set back after the start.
  const secondsLeft = Math.min(useSecondsUntil(endTime), TOTAL_SECONDS);

  if (secondsLeft === 0) {
    return (
      <CardPanel tone="frog">
        <View>
          <AppText variant="panelTitle" color="frog">
            {t('now.frog.finished')}
          </AppText>
          <AppText variant="detail" color="frog">
            {t('now.frog.finishedHint')}
          </AppText>
        </View>
        <ChipGroup>
          <Button
            variant="surface"
            size="small"
            label={t('now.frog.keepGoing')}
            onPress={onRestart}
            style={styles.choice}
          />
          <Button
            variant="surface"
            size="small"
            label={t('now.enoughForNow')}
            onPress={onShowNextTask}
            style={styles.choice}
          />
        </ChipGroup>
      </CardPanel>
    );
  }
  return (
    <CardPanel tone="frog">
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="taskTitle" color="frog" role="timer">
            {`${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`}
          </AppText>
          <AppText
            variant="detail"
            color="frog"
            style={{ flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH * fontScale }}
          >
            {t('now.frog.running')}
          </AppText>
        </View>
        <Touchable aria-label={t('now.frog.stop')} onPress={onStop} style={styles.stopButton}>
          <Icon name="stop-circle" size={30} color="frog" />
        </Touchable>
      </View>
      <ProgressBar value={TOTAL_SECONDS - secondsLeft} total={TOTAL_SECONDS} tone="frog" />
    </CardPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },

  stopButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -spacing.sm,
  },
  choice: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
