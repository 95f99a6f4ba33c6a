import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftGuard } from '@/hooks/useDraftGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DraftGuard }): ReactElement | null {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.leaveScreen}
      onCancel={guard.cancelLeaving}
    />
  );
}
