import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type LoadErrorKind = 'database' | 'newerDatabase' | 'crash';

interface LoadErrorStateProps {
  kind: LoadErrorKind;
  onRetry: () => void;
}

export function LoadErrorState({ kind, onRetry }: LoadErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      character="toolbox"
      tone="orange"
      title={t(`errors.${kind}.title`)}
      message={t(`errors.${kind}.message`)}
    >
      <Button label={t('common.retry')} icon="refresh" size="wide" onPress={onRetry} />
    </EmptyState>
  );
}
