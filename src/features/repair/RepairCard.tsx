import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { TaskRow } from '@/components/TaskRow';
import { suggestRepairFix } from '@/domain/repair';
import type { Task } from '@/domain/task';
import { useTaskDescriber } from '@/hooks/useTaskDescriber';
import { joinDetails } from '@/i18n/taskDescriber';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { FIX_APPEARANCE } from './fixAppearance';
import { useOpenFix } from './useOpenFix';

export function RepairCard({
  task,
  onShowOtherFixes,
}: {
  task: Task;
  onShowOtherFixes: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeUnavailability, describeDeadline, describeSize } = useTaskDescriber();
  const openFix = useOpenFix(task.id);
  const suggestedFix = suggestRepairFix(task);
  const suggestionLabel =
    suggestedFix === 'type' ? t('task.makeFrog') : t(`repair.fixes.${suggestedFix}`);
  const deadlineText = task.repairReason === 'expired' ? null : describeDeadline(task);

  return (
    <Animated.View testID="repair-card" entering={FadeIn} exiting={FadeOut} style={styles.card}>
      <TaskRow
        task={task}
        detail={joinDetails(describeUnavailability(task), deadlineText ?? describeSize(task))}
      />
      <View style={styles.actions}>
        <Button
          variant="tonal"
          size="small"
          icon={suggestedFix === 'type' ? 'leaf' : FIX_APPEARANCE[suggestedFix].icon}
          label={suggestionLabel}
          accessibilityLabel={`${suggestionLabel}, ${task.title}`}
          onPress={() => openFix(suggestedFix)}
          style={styles.suggestion}
        />
        <Button
          variant="outline"
          size="small"
          label={t('repair.otherFixes')}
          accessibilityLabel={`${t('repair.otherFixes')}, ${task.title}`}
          onPress={onShowOtherFixes}
          style={styles.otherFixes}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getOutlinedSurface(colors, radius.card), marginTop: 14, paddingTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: 14,
  },
  suggestion: { flexGrow: 4, paddingHorizontal: spacing.sm },
  otherFixes: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
