import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { emitExternalEvent, enterText, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const listeners = new Set<() => unknown>();

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Android calls the most recent listener first, and stops at one that returns true. */
function pressBackButton() {
  return emitExternalEvent(() => [...listeners].reverse().some((listener) => listener()));
}

async function startDraft() {
  await renderApp();
  await pressButton('New task');
  await enterText('Title', 'Draft');
}

it('closes only the open sheet', async () => {
  await startDraft();
  await pressButton(/^Deadline/);

  await pressBackButton();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
});

it('asks before discarding a draft', async () => {
  await startDraft();

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
