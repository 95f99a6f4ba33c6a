import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { RadioRow } from '@/components/RadioRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useTaskStore } from '@/state/AppContext';

export function ContextSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { currentContextId } = useQueueQuery();
  const contexts = useTaskStore((state) => state.contexts);
  const updateSettings = useUpdateSettings();

  function selectContext(contextId: string | null): void {
    onClose();
    updateSettings({ currentContextId: contextId });
  }

  return (
    <Sheet title={t('now.context.title')} subtitle={t('now.context.subtitle')} onClose={onClose}>
      <RowGroup>
        <RadioRow
          title={t('common.anywhere')}
          value={t('now.context.allTasks')}
          isSelected={currentContextId === null}
          onPress={() => selectContext(null)}
        />
        {contexts.map(({ id, name, colour }) => (
          <RadioRow
            key={id}
            title={name}
            trailing={<ColorDot color={colour} size={12} />}
            isSelected={id === currentContextId}
            onPress={() => selectContext(id)}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        label={t('now.context.manage')}
        onPress={() => {
          onClose();
          router.navigate('/contexts');
        }}
      />
    </Sheet>
  );
}
