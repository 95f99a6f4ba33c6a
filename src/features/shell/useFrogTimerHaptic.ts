import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getFrogTimerEndTime } from '@/domain/frog';
import { playSuccessHaptic } from '@/services/haptics';
import { useDependencies, useTaskStore } from '@/state/AppContext';

/** A timeout that fires later than this was suspended, and a notification marked the end instead. */
const MAX_LATENESS_MS = 2000;

/** Signals the end of the Frog timer on any screen, while the app is in the foreground. */
export function useFrogTimerHaptic(): void {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const endTime = useTaskStore(({ openTasks }) => {
    const task = openTasks.find(({ timerStartedAt }) => timerStartedAt !== null);
    return task ? getFrogTimerEndTime(task) : null;
  });

  useEffect(() => {
    if (endTime === null || endTime <= clock.getTime()) return undefined;
    const timeoutId = setTimeout(() => {
      if (clock.getTime() - endTime > MAX_LATENESS_MS) return;
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(t('now.frog.finished'));
    }, endTime - clock.getTime());
    return () => clearTimeout(timeoutId);
  }, [clock, endTime, t]);
}
