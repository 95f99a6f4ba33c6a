import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { calculateScore, getAgeInDays, getUrgencyLevel, SCORE_TERMS } from '@/domain/score';
import type { Task } from '@/domain/task';
import { capitalizeFirstLetter } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import { OUTLINE_WIDTH, spacing } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

interface ReasonRowProps {
  task: Task;
  isFirst: boolean;
  onPress: () => void;
}

export function ReasonRow({ task, isFirst, onPress }: ReasonRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const phrase = buildReasonPhrase(t, task, useNow(), isFirst);
  return (
    <Touchable
      aria-label={phrase}
      accessibilityHint={t('now.score.title')}
      feedback="fade"
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="help-circle-outline" size={18} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" style={styles.phrase}>
        {phrase}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** Names at most two terms of the score: the largest ones, and always the Frog term. */
function buildReasonPhrase(t: TFunction, task: Task, now: number, isFirst: boolean): string {
  const score = calculateScore(task, now);
  const otherTerms = SCORE_TERMS.filter((term) => term !== 'frog' && score[term] > 0).sort(
    (first, second) => score[second] - score[first],
  );
  const terms = score.frog > 0 ? [...otherTerms.slice(0, 1), 'frog' as const] : otherTerms;
  const [mainKey = 'none', secondKey] = terms.map((term) =>
    term === 'urgency' ? getUrgencyLevel(task, now) : term,
  );

  const duration = t('time.days', { count: getAgeInDays(task, now) });
  const list = [mainKey, secondKey]
    .flatMap((key) => (key ? t(`now.reason.term.${key}`, { duration }) : []))
    .join(', ');
  if (!isFirst) return capitalizeFirstLetter(list);

  const main = t(`now.reason.first.${mainKey}`, { duration });
  if (secondKey !== 'frog') return main;
  return terms[0] === 'urgency'
    ? t('now.reason.firstWithFrog', { main })
    : t('now.reason.firstList', { list });
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopColor: colors.outline,
  },
  phrase: { flex: 1 },
}));
