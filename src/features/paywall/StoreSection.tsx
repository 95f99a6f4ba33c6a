import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAccessState } from '@/hooks/useAccessState';
import { useEntitlementStore } from '@/state/AppContext';

import { PlanPlaceholder } from './PlanPlaceholder';
import { PurchaseForm } from './PurchaseForm';
import { usePlans } from './usePlans';

/** The part of the paywall that depends on the store's answer. */
export function StoreSection(): ReactElement {
  const { t } = useTranslation();
  const { plansState, reloadPlans } = usePlans();
  const errorKind = useAccessState() === 'unconfirmed' ? 'unconfirmed' : 'unreachable';
  const checkEntitlement = useEntitlementStore((state) => state.checkEntitlement);

  function retryStore(): void {
    reloadPlans();
    void checkEntitlement();
  }

  if (plansState.status === 'loading') {
    return (
      <>
        <PlanPlaceholder />
        <PlanPlaceholder />
        <Button label={t('paywall.contactingStore')} isBusy isDisabled onPress={retryStore} />
      </>
    );
  }
  // An unconfirmed subscriber needs a check, not a second purchase.
  if (plansState.status === 'loaded' && errorKind !== 'unconfirmed') {
    return <PurchaseForm plans={plansState.plans} />;
  }
  return (
    <>
      <Banner
        tone="plain"
        icon="cloud-offline"
        title={t(`paywall.${errorKind}.title`)}
        message={t(`paywall.${errorKind}.message`)}
      />
      <Button icon="refresh" label={t('common.retry')} onPress={retryStore} />
    </>
  );
}
