import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { getDefaultOption, type Task } from '@/domain/task';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

import { CardPanel } from './CardPanel';

export function FallbackPanel({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const dateTime = useFormatter().formatShortDateTime(task.deadline ?? now, now);
  return (
    <CardPanel tone="orange">
      <AppText variant="sectionLabel" color="orange">
        {t('now.fallback', { dateTime })}
      </AppText>
      <AppText variant="panelTitle">{getDefaultOption(task)?.label}</AppText>
    </CardPanel>
  );
}
