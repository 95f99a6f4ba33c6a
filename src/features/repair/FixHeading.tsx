import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CharacterCard } from '@/components/CharacterCard';
import { SceneCard } from '@/components/SceneCard';
import type { RepairFixKind } from '@/domain/repair';
import type { TaskType } from '@/domain/task';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const SCENE_HEIGHTS = { longForm: 120, shortForm: 200 };

interface FixHeadingProps {
  kind: RepairFixKind;
  title: string;
  /** The type that the task has after the fix. */
  type: TaskType;
}

export function FixHeading({ kind, title, type }: FixHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  const hasLongForm = kind === 'deadline' || type === 'elephant' || type === 'orange';
  const prompt = t(`repair.prompts.${kind}`);
  if (isCompact) {
    return <CharacterCard character={type} tone={type} title={title} message={prompt} />;
  }

  return (
    <SceneCard
      character={type}
      tone={type}
      sceneHeight={hasLongForm ? SCENE_HEIGHTS.longForm : SCENE_HEIGHTS.shortForm}
    >
      <View>
        <AppText variant="sheetTitle">{title}</AppText>
        <AppText color="textSecondary">{prompt}</AppText>
      </View>
    </SceneCard>
  );
}
