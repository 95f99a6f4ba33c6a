import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsLocked } from '@/hooks/useAccessState';
import { openPaywall } from '@/services/navigation';

export function LockedBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsLocked()) return null;
  return (
    <Banner
      tone="plain"
      icon="lock-closed"
      message={t('now.locked.hint')}
      action={{ label: t('now.locked.unlock'), onPress: openPaywall }}
    />
  );
}
