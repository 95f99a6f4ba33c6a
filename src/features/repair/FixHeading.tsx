import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CharacterCard } from '@/components/CharacterCard';
import { SceneCard } from '@/components/SceneCard';
import type { RepairFixKind } from '@/domain/repair';
import type { TaskType } from '@/domain/task';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** A fix with a longer form gets a lower scene. */
const SCENE_HEIGHTS: Record<RepairFixKind, number> = {
  deadline: 112,
  type: 112,
  bites: 170,
  estimate: 200,
};

interface FixHeadingProps {
  kind: RepairFixKind;
  title: string;
  /** The type that the task has after the fix. */
  type: TaskType;
}

export function FixHeading({ kind, title, type }: FixHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  const prompt = t(`repair.prompts.${kind}`);
  if (isCompact) {
    return <CharacterCard character={type} tone={type} title={title} message={prompt} />;
  }

  return (
    <SceneCard character={type} tone={type} sceneHeight={SCENE_HEIGHTS[kind]}>
      <View>
        <AppText variant="sheetTitle">{title}</AppText>
        <AppText color="textSecondary">{prompt}</AppText>
      </View>
    </SceneCard>
  );
}
