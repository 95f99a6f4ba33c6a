import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorDot } from '@/components/ColorDot';
import { Row } from '@/components/Row';
import type { TaskContext } from '@/domain/context';

import { useOpenTaskCount } from './useOpenTaskCount';

export function ContextRow({ context }: { context: TaskContext }): ReactElement {
  const { t } = useTranslation();
  const count = useOpenTaskCount(context.id);
  return (
    <Row
      leading={<ColorDot color={context.colour} size={14} />}
      title={context.name}
      value={t('contexts.taskCount', { count })}
      onPress={() =>
        router.navigate({ pathname: '/contexts/[contextId]', params: { contextId: context.id } })
      }
    />
  );
}
