import * as Linking from 'expo-linking';

import { ListenerSet } from '@test/ListenerSet';

import { buildWidgetUrl, subscribeToWidgetLinks } from '../widgetLinks';

jest.mock('expo-linking');

let latestUrl: string | null;
let urlListeners: ListenerSet<{ url: string }>;

beforeEach(() => {
  latestUrl = null;
  urlListeners = new ListenerSet();
  jest.mocked(Linking.getLinkingURL).mockImplementation(() => latestUrl);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => (latestUrl = null));
  (Linking.addEventListener as jest.Mock).mockImplementation((_type, listener) => ({
    remove: urlListeners.subscribe(listener),
  }));
});

/** Like expo-linking's native module, stores every URL as well as emitting it. */
function openUrl(url: string): void {
  latestUrl = url;
  urlListeners.emit({ url });
}

function recordTaps() {
  const taskIds: (string | null)[] = [];
  const unsubscribe = subscribeToWidgetLinks((taskId) => taskIds.push(taskId));
  return { taskIds, unsubscribe };
}

describe('subscribeToWidgetLinks', () => {
  it('reports the tap that launched the app', () => {
    openUrl('onehop://widget?taskId=a');

    expect(recordTaps().taskIds).toEqual(['a']);
  });

  it('reports each tap while the app is running', () => {
    const { taskIds } = recordTaps();

    openUrl('onehop://widget?taskId=a');
    openUrl('onehop://widget?taskId=a');

    expect(taskIds).toEqual(['a', 'a']);
  });

  it.each([null, 'a&b=c #100% +ü?'])('decodes taskId %j from its URL', (taskId) => {
    openUrl(buildWidgetUrl(taskId));

    expect(recordTaps().taskIds).toEqual([taskId]);
  });

  it('does not repeat the launch tap for a later subscription', () => {
    openUrl('onehop://widget?taskId=a');
    recordTaps().unsubscribe();

    expect(recordTaps().taskIds).toEqual([]);
  });

  it('does not repeat a warm tap for a later subscription', () => {
    const { unsubscribe } = recordTaps();
    openUrl('onehop://widget?taskId=a');
    unsubscribe();

    expect(recordTaps().taskIds).toEqual([]);
  });

  it.each(['onehop://widgets?taskId=a', 'other://widget?taskId=a', '%'])('ignores %s', (url) => {
    const { taskIds } = recordTaps();

    openUrl(url);

    expect(taskIds).toEqual([]);
  });

  it('reports nothing after unsubscribing', () => {
    const { taskIds, unsubscribe } = recordTaps();

    unsubscribe();
    openUrl('onehop://widget?taskId=a');

    expect(taskIds).toEqual([]);
  });
});
