import { emitAppState } from '@test/appState';
import { FakeErrorReporter } from '@test/FakeErrorReporter';

import { startDeferredSync } from '../deferredSync';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns after the initial run, which `sync` does not count. */
async function startIdleSync() {
  const sync = jest.fn(async () => {});
  const errorReporter = new FakeErrorReporter();
  const deferredSync = startDeferredSync(sync, errorReporter);
  await jest.runAllTimersAsync();
  sync.mockClear();
  return { ...deferredSync, sync, errorReporter };
}

describe('startDeferredSync', () => {
  it('defers the initial run to a timer', async () => {
    const sync = jest.fn(async () => {});

    startDeferredSync(sync, new FakeErrorReporter());

    await jest.advanceTimersByTimeAsync(0);
    expect(sync).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('coalesces a burst of requests', async () => {
    const { requestSync, sync } = await startIdleSync();

    requestSync();
    requestSync();
    await jest.runAllTimersAsync();

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('flushes a pending request when the app goes to the background', async () => {
    const { requestSync, sync } = await startIdleSync();
    requestSync();

    emitAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('runs a request made in the background without a timer', async () => {
    const { requestSync, sync } = await startIdleSync();
    emitAppState('background');

    requestSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('runs after a foreground', async () => {
    const { sync } = await startIdleSync();

    emitAppState('active');
    await jest.runAllTimersAsync();

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('starts no run while another is unfinished', async () => {
    const { requestSync, sync } = await startIdleSync();
    sync.mockReturnValueOnce(new Promise(() => {}));
    requestSync();
    await jest.runAllTimersAsync();

    requestSync();
    await jest.runAllTimersAsync();

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('reports a failed run and accepts the next request', async () => {
    const { errorReporter, requestSync, sync } = await startIdleSync();
    sync.mockRejectedValueOnce(new Error('Sync failed'));
    requestSync();
    await jest.runAllTimersAsync();

    requestSync();
    await jest.runAllTimersAsync();

    expect(errorReporter.errors).toEqual([new Error('Sync failed')]);
    expect(sync).toHaveBeenCalledTimes(2);
  });

  it('does not run after stopSync', async () => {
    const { requestSync, stopSync, sync } = await startIdleSync();
    requestSync();

    stopSync();
    emitAppState('background');
    await jest.runAllTimersAsync();

    expect(sync).not.toHaveBeenCalled();
  });
});
