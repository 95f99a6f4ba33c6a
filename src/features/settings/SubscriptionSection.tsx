import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useAccessState } from '@/hooks/useAccessState';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { PRODUCT_IDS } from '@/services/billing/billing';
import { openPaywall } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { useDependencies, useEntitlementStore } from '@/state/AppContext';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { billing } = useDependencies();
  const now = useNow();
  const accessState = useAccessState();
  const { productId, expiresAt } = useEntitlementStore((state) => state.entitlement);
  const { isRestoring, restorePurchases } = useRestorePurchases();

  function openManagement(): void {
    billing
      .openSubscriptionManagement(productId)
      .catch(() => showToast({ kind: 'error', message: t('paywall.restoreResults.unknown') }));
  }

  return (
    <Section title={t('settings.subscription.title')}>
      <RowGroup>
        {accessState === 'entitled' ? (
          <Row
            leading={<IconTile icon="star" tone="brand" />}
            title={t(
              productId === PRODUCT_IDS.monthly
                ? 'settings.subscription.monthly'
                : 'settings.subscription.yearly',
            )}
            detail={
              expiresAt !== null && expiresAt > now
                ? t('settings.subscription.activeUntil', {
                    date: formatDate(expiresAt, 'dayMonthYear'),
                  })
                : t('settings.subscription.active')
            }
            value={t('settings.subscription.manage')}
            onPress={openManagement}
          />
        ) : (
          <Row
            leading={<IconTile icon="lock-closed" tone="plain" />}
            title={t(`settings.subscription.${accessState}`)}
            detail={t('now.locked.hint')}
            onPress={openPaywall}
          />
        )}
        <Row
          leading={<IconTile icon="refresh" tone="brand" />}
          title={t('paywall.restore')}
          detail={isRestoring ? t('paywall.contactingStore') : undefined}
          onPress={isRestoring ? undefined : restorePurchases}
        />
      </RowGroup>
    </Section>
  );
}
