import { useSyncExternalStore, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Section } from '@/components/Section';

import { BILLING_MODES, type FakeBilling } from './FakeBilling';

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const state = useSyncExternalStore(billing.stateListeners.subscribe, () => billing.state);
  return (
    <Section title={`Store: ${state.subscription?.planId ?? 'no'} subscription`}>
      <ChipGroup>
        {BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            isSelected={mode === state.mode}
            onPress={() => billing.setState({ mode })}
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        <Chip
          role="button"
          label="Expire"
          onPress={() => billing.setState({ subscription: null })}
        />
        <Chip
          role="button"
          label="Approve a purchase"
          onPress={() => billing.startSubscription('yearly')}
        />
        <Chip
          role="button"
          label="Buy on another phone"
          onPress={() => billing.setState({ restorablePlanId: 'monthly' })}
        />
      </ChipGroup>
    </Section>
  );
}
