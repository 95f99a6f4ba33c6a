import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import { emitAppState } from './appState';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from './createTestDependencies';
import { advanceTimers } from './interactions';

/** Cold-starts the real routes and stores on `dependencies`. */
export async function launchApp(dependencies: TestDependencies): Promise<void> {
  renderRouter('./src/app', {
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await advanceTimers();
}

export async function renderApp(options?: TestOptions) {
  const dependencies = await createTestDependencies(options);
  const { clock, notifier } = dependencies;
  await launchApp(dependencies);

  function advanceClock(duration: number): void {
    clock.advanceBy(duration);
    notifier.advanceTo(clock.getTime());
  }

  async function setAppState(status: 'active' | 'background'): Promise<void> {
    await act(async () => emitAppState(status));
    await advanceTimers();
  }

  return {
    ...dependencies,
    setAppState,
    /** Advances the clock and fires due notifications, but runs none of the app's timers. */
    advanceClock,
    waitInForeground: async (duration: number) => {
      advanceClock(duration);
      await advanceTimers(duration);
    },
    waitInBackground: async (duration: number) => {
      await setAppState('background');
      advanceClock(duration);
      await setAppState('active');
    },
    restartApp: async (closedDuration = 0) => {
      screen.unmount();
      advanceClock(closedDuration);
      await launchApp(dependencies);
    },
  };
}
