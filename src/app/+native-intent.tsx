/**
 * The router never navigates to an external URL, because that could close a form with a draft.
 * Widget taps arrive through `WidgetPublisher.subscribeToTaps` instead.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
