import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner, type BannerProps } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TRIAL_DAY_COUNT, type Plan, type PlanId } from '@/services/billing/billing';
import { playSuccessHaptic } from '@/services/haptics';
import { useEntitlementStore } from '@/state/AppContext';

import { PlanOption } from './PlanOption';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

const OUTCOME_BANNERS = {
  cancelled: { tone: 'plain', icon: 'information-circle' },
  pending: { tone: 'elephant', icon: 'hourglass' },
  failed: { tone: 'orange', icon: 'alert-circle' },
} satisfies Record<string, Pick<BannerProps, 'tone' | 'icon'>>;

export function PurchaseForm({ plans }: { plans: Plan[] }): ReactElement {
  const { t } = useTranslation();
  const buyPlan = useEntitlementStore((state) => state.buyPlan);
  const orderedPlans = PLAN_ORDER.flatMap((planId) => plans.filter(({ id }) => id === planId));
  const [selectedPlan, setSelectedPlan] = useState(orderedPlans[0]);
  const [status, setStatus] = useState<'idle' | 'purchasing' | keyof typeof OUTCOME_BANNERS>(
    'idle',
  );

  async function purchasePlan(planId: PlanId): Promise<void> {
    setStatus('purchasing');
    const result = await buyPlan(planId);
    if (result === 'purchased') return playSuccessHaptic();
    setStatus(result);
    AccessibilityInfo.announceForAccessibility(t(`paywall.outcomes.${result}`));
  }

  return (
    <>
      {orderedPlans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          isDisabled={status === 'purchasing'}
          onPress={() => setSelectedPlan(plan)}
        />
      ))}
      {status !== 'idle' && status !== 'purchasing' && (
        <Banner {...OUTCOME_BANNERS[status]} message={t(`paywall.outcomes.${status}`)} />
      )}
      {selectedPlan && (
        <>
          <Button
            label={
              selectedPlan.trialEligible
                ? t('paywall.startTrial', { days: TRIAL_DAY_COUNT })
                : t('paywall.subscribe')
            }
            isBusy={status === 'purchasing'}
            onPress={() => void purchasePlan(selectedPlan.id)}
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(selectedPlan.trialEligible ? 'paywall.trialTerms' : 'paywall.renewalTerms', {
              billing: t(`paywall.plans.${selectedPlan.id}.billing`, {
                price: selectedPlan.displayPrice,
              }),
            })}
          </AppText>
        </>
      )}
    </>
  );
}
