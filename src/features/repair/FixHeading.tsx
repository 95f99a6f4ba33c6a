import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CharacterCard } from '@/components/CharacterCard';
import { SceneCard } from '@/components/SceneCard';
import type { RepairFixKind } from '@/domain/repair';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { FIX_APPEARANCE } from './fixAppearance';

export function FixHeading({ kind, title }: { kind: RepairFixKind; title: string }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { character, tone } = FIX_APPEARANCE[kind];
  const prompt = t(`repair.prompts.${kind}`);
  if (isCompact) {
    return <CharacterCard character={character} tone={tone} title={title} message={prompt} />;
  }

  return (
    <SceneCard character={character} tone={tone} sceneHeight={kind === 'deadline' ? 120 : 170}>
      <View>
        <AppText variant="sheetTitle">{title}</AppText>
        <AppText color="textSecondary">{prompt}</AppText>
      </View>
    </SceneCard>
  );
}
