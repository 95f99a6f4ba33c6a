import { useEffect, useState } from 'react';

import type { Plan } from '@/services/billing/billing';
import { useDependencies } from '@/state/AppContext';

type PlansState = { status: 'loading' | 'unreachable' } | { status: 'loaded'; plans: Plan[] };

export function usePlans(): { plansState: PlansState; reloadPlans: () => void } {
  const { billing } = useDependencies();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setPlansState({ status: 'loaded', plans }),
      () => setPlansState({ status: 'unreachable' }),
    );
  }, [billing, isLoading]);

  return { plansState, reloadPlans: () => setPlansState({ status: 'loading' }) };
}
