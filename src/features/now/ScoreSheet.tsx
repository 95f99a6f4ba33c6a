import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile, type IconTileProps } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import {
  calculateScore,
  getAgeInDays,
  getUrgencyLevel,
  SCORE_TERMS,
  type ScoreTerm,
} from '@/domain/score';
import type { Task } from '@/domain/task';
import { capitalizeFirstLetter } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useColors } from '@/theme/useTheme';

const TERM_TILES: Record<ScoreTerm, IconTileProps> = {
  urgency: { icon: 'flag', tone: 'orange' },
  orange: { icon: 'git-branch', tone: 'orange' },
  reminder: { icon: 'notifications', tone: 'elephant' },
  frog: { icon: 'leaf', tone: 'frog' },
  age: { icon: 'hourglass', tone: 'plain' },
};

interface ScoreSheetProps {
  task: Task;
  nextTask: Task | undefined;
  onClose: () => void;
}

export function ScoreSheet({ task, nextTask, onClose }: ScoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDateTimePhrase, formatDayPhrase } = useFormatter();
  const now = useNow();
  const score = calculateScore(task, now);
  const duration = t('time.days', { count: getAgeInDays(task, now) });
  const termTexts: Record<ScoreTerm, { title: string; detail: string }> = {
    urgency: {
      title: t(`now.reason.term.${getUrgencyLevel(task, now)}`),
      detail: formatDateTimePhrase(task.deadline ?? now, now),
    },
    orange: { title: t('now.reason.term.orange'), detail: t('now.score.orangeDetail') },
    reminder: {
      title: t('now.reason.term.reminder'),
      detail: formatDateTimePhrase(task.reminderAt ?? now, now),
    },
    frog: { title: t('now.score.frog'), detail: t('now.score.frogDetail') },
    age: {
      title: t('now.reason.term.age', { duration }),
      detail: t('now.score.ageDetail', { when: formatDayPhrase(task.availableFrom, now) }),
    },
  };

  return (
    <Sheet title={t('now.score.title')} subtitle={task.title} onClose={onClose}>
      <RowGroup>
        {score.total === 0 && (
          <Row
            leading={<IconTile icon="cafe" tone="plain" />}
            title={t('now.score.noPoints')}
            detail={t('now.score.noPointsDetail')}
          />
        )}
        {SCORE_TERMS.filter((term) => score[term] > 0).map((term) => (
          <Row
            key={term}
            leading={<IconTile {...TERM_TILES[term]} />}
            title={capitalizeFirstLetter(termTexts[term].title)}
            detail={capitalizeFirstLetter(termTexts[term].detail)}
            trailing={<AppText variant="button" color="brand">{`+${score[term]}`}</AppText>}
          />
        ))}
        <View style={{ backgroundColor: colors.brandTint }}>
          <Row
            title={t('now.score.total')}
            trailing={<AppText variant="sheetTitle">{score.total}</AppText>}
          />
        </View>
      </RowGroup>
      <AppText variant="detail" color="textSecondary">
        {nextTask
          ? t('now.score.next', {
              title: nextTask.title,
              total: calculateScore(nextTask, now).total,
            })
          : t('now.score.last')}
      </AppText>
      <Button variant="secondary" label={t('now.score.close')} onPress={onClose} />
    </Sheet>
  );
}
