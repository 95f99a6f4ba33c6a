import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { CharacterCard } from '@/components/CharacterCard';
import { ChipGroup } from '@/components/ChipGroup';
import { SceneCard } from '@/components/SceneCard';
import { Tag } from '@/components/Tag';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export type IntroPageId = 'queue' | 'types' | 'repair';

const SPECIAL_TYPES = ['frog', 'elephant', 'orange'] as const;

export function IntroIllustration({
  pageId,
}: {
  pageId: IntroPageId;
}): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isCompact = useIsCompactLayout();

  switch (pageId) {
    case 'queue':
      return (
        <SceneCard character="frog" tone="frog">
          <AppText variant="sheetTitle">{t('onboarding.queue.example')}</AppText>
          <ChipGroup>
            <Tag
              tone="orange"
              icon="flag-outline"
              label={t('task.dueIn', { duration: formatDuration(120) })}
            />
            <Tag icon="hourglass-outline" label={formatDuration(10)} />
          </ChipGroup>
        </SceneCard>
      );
    case 'types':
      return SPECIAL_TYPES.map((type) => (
        <CharacterCard
          key={type}
          size={isCompact ? 'regular' : 'large'}
          character={type}
          tone={type}
          title={t(`common.types.${type}`)}
          message={t(`common.typeHints.${type}`)}
        />
      ));
    case 'repair':
      return (
        <SceneCard character="toolbox" tone="orange">
          <AppText variant="sheetTitle">{t('onboarding.repair.example')}</AppText>
          <ChipGroup>
            <Tag tone="elephant" icon="cut" label={t('repair.fixes.bites')} />
            <Tag tone="orange" icon="flag" label={t('repair.fixes.deadline')} />
          </ChipGroup>
        </SceneCard>
      );
  }
}
