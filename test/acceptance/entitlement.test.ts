import { screen } from '@testing-library/react-native';

import { buildTask } from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';
import { getCardTitle, pressButton } from '@test/interactions';
import { launchApp } from '@test/renderApp';

it('check 12: shows the paywall and keeps data readable offline without an entitlement', async () => {
  const dependencies = await createTestDependencies({ tasks: [buildTask()], isSubscribed: false });
  dependencies.billing.setState({ mode: 'offline' });

  await launchApp(dependencies);
  expect(screen.getByText('The store can’t be reached')).toBeOnTheScreen();

  await pressButton('Close');
  expect(getCardTitle()).toBe('Task');
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(dependencies.errorReporter.errors).toEqual([]);
});
