import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseButton } from '@/components/CloseButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { RepairFixKind } from '@/domain/repair';
import { useTaskStore } from '@/state/AppContext';

import { FixForm } from './FixForm';

export function FixScreen(): ReactElement {
  const { t } = useTranslation();
  const { taskId, kind } = useLocalSearchParams<{ taskId: string; kind: RepairFixKind }>();
  const task = useTaskStore((state) => state.openTasks.find(({ id }) => id === taskId));
  if (task) return <FixForm task={task} kind={kind} />;

  // An Orange can default while its fix is open.
  return (
    <Screen header={<CloseButton />}>
      <EmptyState
        character="toolbox"
        tone="orange"
        title={t('repair.empty.title')}
        message={t('repair.noLongerOpen')}
      />
    </Screen>
  );
}
