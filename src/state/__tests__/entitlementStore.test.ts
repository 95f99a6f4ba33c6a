import { readEntitlement } from '@/data/entitlementStorage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { StoreEntitlement } from '@/services/billing/billing';
import { buildTask, buildTaskInput, NOW } from '@test/builders';
import type { TestOptions } from '@test/createTestDependencies';
import { createTestStores } from '@test/createTestStores';

async function startApp(options?: TestOptions) {
  const app = await createTestStores(options);
  const { buyPlan, checkEntitlement, restorePurchases } = app.stores.entitlement.getState();

  async function isLocked(): Promise<boolean> {
    const { status } = await app.actions.addTask(buildTaskInput());
    return status === 'locked';
  }

  return { ...app, buyPlan, checkEntitlement, restorePurchases, isLocked };
}

describe('checkEntitlement', () => {
  it('caches an active answer with the time of the check', async () => {
    const app = await startApp();
    app.clock.advanceBy(8 * DAY_MS);

    expect(await app.checkEntitlement()).toBe('active');
    expect(await readEntitlement(app.keyValueStorage)).toEqual({
      active: true,
      productId: 'app.onehop.yearly',
      expiresAt: NOW + 14 * DAY_MS,
      lastCheckedAt: NOW + 8 * DAY_MS,
    });
  });

  it('locks immediately on an inactive answer', async () => {
    const app = await startApp();
    app.billing.setState({ subscription: null });

    expect(await app.checkEntitlement()).toBe('inactive');
    expect(await app.isLocked()).toBe(true);
  });

  it('keeps lastCheckedAt on an unknown answer', async () => {
    const app = await startApp();
    app.billing.setState({ mode: 'offline' });
    app.clock.advanceBy(DAY_MS);

    expect(await app.checkEntitlement()).toBe('unknown');
    expect(app.stores.entitlement.getState().entitlement.lastCheckedAt).toBe(NOW);
    expect((await readEntitlement(app.keyValueStorage)).lastCheckedAt).toBe(NOW);
  });

  it.each([
    ['stays unlocked after 6 d 23 h', 6 * DAY_MS + 23 * HOUR_MS, false],
    ['locks after 7 d 1 min', 7 * DAY_MS + MINUTE_MS, true],
  ])('%s offline, and keeps the data', async (_name, duration, expectedIsLocked) => {
    const app = await startApp({ tasks: [buildTask()] });
    app.billing.setState({ mode: 'offline' });
    app.clock.advanceBy(duration);

    await app.checkEntitlement();

    expect(await app.isLocked()).toBe(expectedIsLocked);
    expect(await app.storage.loadTask('Task')).toEqual(buildTask());
  });

  it('ignores an inactive answer that arrives after a later purchase', async () => {
    const app = await startApp({ isSubscribed: false });
    let resolveAnswer: (answer: StoreEntitlement) => void;
    const slowAnswer = new Promise<StoreEntitlement>((resolve) => (resolveAnswer = resolve));
    jest
      .spyOn(app.billing, 'getEntitlement')
      .mockReturnValueOnce(slowAnswer)
      .mockRejectedValue(new Error('Offline'));
    const slowCheck = app.checkEntitlement();
    await app.buyPlan('yearly');

    resolveAnswer({ active: false, productId: null, expiresAt: null });

    expect(await slowCheck).toBe('active');
    expect(await app.isLocked()).toBe(false);
  });
});

describe('buyPlan', () => {
  it('unlocks after a purchase, even when the cache cannot be written', async () => {
    const app = await startApp({ isSubscribed: false });
    jest.spyOn(app.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    expect(await app.buyPlan('monthly')).toBe('purchased');
    expect(await app.isLocked()).toBe(false);
  });

  it.each([
    ['cancelled', 'cancel'],
    ['pending', 'pending'],
    ['failed', 'fail'],
  ] as const)('stays locked after a %s purchase', async (expectedResult, mode) => {
    const app = await startApp({ isSubscribed: false });
    app.billing.setState({ mode });

    expect(await app.buyPlan('monthly')).toBe(expectedResult);
    expect(await app.isLocked()).toBe(true);
  });

  it.each([
    ['succeed', ['purchase_started', 'purchase_completed']],
    ['cancel', ['purchase_started']],
    ['fail', ['purchase_started']],
  ] as const)('in billing mode %s logs %j', async (mode, expectedEvents) => {
    const app = await startApp({ isSubscribed: false });
    app.billing.setState({ mode });

    await app.buyPlan('yearly');

    expect(app.billing.events).toEqual(expectedEvents);
  });
});

describe('restorePurchases', () => {
  it('unlocks with a purchase from another device', async () => {
    const app = await startApp({ isSubscribed: false });
    app.billing.setState({ restorablePlanId: 'yearly' });

    expect(await app.restorePurchases()).toBe('active');
    expect(await app.isLocked()).toBe(false);
  });

  it('logs the restore event when there is nothing to restore', async () => {
    const app = await startApp({ isSubscribed: false });

    expect(await app.restorePurchases()).toBe('inactive');
    expect(app.billing.events).toEqual(['restore']);
  });
});
