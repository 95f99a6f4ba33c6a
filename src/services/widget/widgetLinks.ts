import * as Linking from 'expo-linking';

const WIDGET_URL = 'onehop://widget';

export function buildWidgetUrl(taskId: string | null): string {
  return taskId === null ? WIDGET_URL : `${WIDGET_URL}?taskId=${encodeURIComponent(taskId)}`;
}

function isWidgetUrl(url: string): boolean {
  return url.split('?')[0] === WIDGET_URL;
}

/**
 * Implements `WidgetPublisher.subscribeToTaps`. `claimLaunchUrl` returns false for a launch URL
 * that the system has delivered before.
 */
export function subscribeToWidgetLinks(
  listener: (taskId: string | null) => void,
  claimLaunchUrl: (url: string) => boolean = () => true,
): () => void {
  function reportTap(url: string): void {
    // expo-linking keeps the latest URL, even across a JavaScript reload, until it is cleared.
    Linking.clearInitialURL();
    listener(new URL(url).searchParams.get('taskId'));
  }

  const launchUrl = Linking.getLinkingURL();
  if (launchUrl && isWidgetUrl(launchUrl) && claimLaunchUrl(launchUrl)) reportTap(launchUrl);

  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (isWidgetUrl(url)) reportTap(url);
  });
  return () => subscription.remove();
}
