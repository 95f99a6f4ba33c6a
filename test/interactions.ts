import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Covers the double-tap interval, the card's exit and the deferred syncs. */
const SETTLE_DURATION_MS = 500;

type Name = string | RegExp;

/** Resolves pending promises, then runs fake timers. The app's clock does not move. */
export async function advanceTimers(duration = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(duration));
}

export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressRadio = (name: Name) => pressControl('radio', name);

/** On iOS a tab is a button with a selection state. */
export async function pressTab(name: Name): Promise<void> {
  const controls = screen.getAllByRole(/^(tab|button)$/, { name });
  fireEvent.press(controls.find(({ props }) => props.accessibilityState.selected !== undefined));
  await advanceTimers();
}

/** Taps twice, 100 ms apart. The second tap is skipped when the button has already gone. */
export async function doubleTapButton(name: Name): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(100);
  const button = screen.queryByRole('button', { name });
  if (button) fireEvent.press(button);
  await advanceTimers();
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function swipeCard(direction: 'next' | 'previous'): Promise<void> {
  const translationX = direction === 'next' ? -400 : 400;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pager'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTimers();
}

/** Runs an event that comes from outside of the app, such as a widget tap. */
export async function emitExternalEvent(emitEvent: () => void): Promise<void> {
  await act(async () => emitEvent());
  await advanceTimers();
}

export function getCardTitle(): string | undefined {
  return screen.queryByTestId('task-title')?.props.children;
}

export function getToast() {
  return screen.getByRole('alert');
}
