import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useIsLocked } from '@/hooks/useAccessState';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { PaywallOffer } from './PaywallOffer';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const closeScreen = useCloseScreen();
  if (isLocked) return <PaywallOffer />;

  return (
    <Screen footer={<Button label={t('common.continue')} onPress={closeScreen} />}>
      <EmptyState
        character="frogHappy"
        tone="frog"
        title={t('paywall.success.title')}
        message={t('paywall.success.message')}
      />
    </Screen>
  );
}
