import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { HOUR_MS } from '@/domain/time';
import { notifications as germanTexts } from '@/i18n/locales/de/notifications';
import { NOW } from '@test/builders';
import { FakeErrorReporter } from '@test/FakeErrorReporter';

import { createNotifeeNotifier } from '../notifeeNotifier';

// Only the native module is replaced, so Notifee's own validation checks every argument.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const ID = 'reminder:task-1';
const FIRE_AT = NOW + HOUR_MS;

function createTestNotifier({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const settings = { authorizationStatus, android: { alarm } };
  const nativeModule = Object.assign(NativeModules.NotifeeApiModule, {
    getNotificationSettings: jest.fn().mockResolvedValue(settings),
    requestPermission: jest.fn().mockResolvedValue(settings),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getTriggerNotifications: jest.fn().mockResolvedValue([]),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    cancelNotification: jest.fn().mockResolvedValue(null),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    openAlarmPermissionSettings: jest.fn().mockResolvedValue(null),
  });
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const errorReporter = new FakeErrorReporter();
  const notifier = createNotifeeNotifier({ channelNames: germanTexts.channels, errorReporter });

  /** Returns the arguments that reach the native module. */
  async function scheduleTrigger({ fireAt = FIRE_AT, title = 'Title', body = 'Body' } = {}) {
    await notifier.schedule(ID, fireAt, title, body);
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  }

  return {
    notifier,
    nativeModule,
    errorReporter,
    scheduleTrigger,
    emitForegroundEvent: onForegroundEvent.mock.lastCall[0],
    emitBackgroundEvent: onBackgroundEvent.mock.lastCall[0],
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('schedule', () => {
  it('resolves to the notification id', async () => {
    const { notifier } = createTestNotifier();

    expect(await notifier.schedule(ID, FIRE_AT, 'Title', 'Body')).toBe(ID);
  });

  it('resolves to null and creates no trigger when permission is denied', async () => {
    const { notifier, nativeModule } = createTestNotifier({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await notifier.schedule(ID, FIRE_AT, 'Title', 'Body')).toBeNull();
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it.each([
    [60_000, 60_000],
    [60_001, 61_000],
    [1, 1000],
  ])('sets a fireAt %i ms ahead as a trigger %i ms ahead', async (offset, expectedOffset) => {
    const { trigger } = await createTestNotifier().scheduleTrigger({ fireAt: NOW + offset });

    expect(trigger.timestamp).toBe(NOW + expectedOffset);
  });

  it('displays a notification whose fireAt has passed', async () => {
    const { notifier, nativeModule } = createTestNotifier();

    await notifier.schedule(ID, NOW, 'Title', 'Body');

    expect(nativeModule.displayNotification.mock.calls).toMatchObject([[{ id: ID }]]);
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('cancel', () => {
  it('cancels both the pending and the displayed notification', async () => {
    const cancelNotification = jest.spyOn(notifee, 'cancelNotification');

    await createTestNotifier().notifier.cancel(ID);

    expect(cancelNotification).toHaveBeenCalledWith(ID);
  });
});

describe('getPending', () => {
  it('returns the values that were passed to schedule', async () => {
    const { notifier, nativeModule, scheduleTrigger } = createTestNotifier();
    const values = { fireAt: FIRE_AT + 1, title: 'a <b> & c', body: 'd &amp;\ne' };
    nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleTrigger(values)]);

    expect(await notifier.getPending()).toEqual([{ id: ID, ...values }]);
  });

  it('omits a request that Notifee did not create', async () => {
    const { notifier, nativeModule } = createTestNotifier();
    nativeModule.getTriggerNotifications.mockResolvedValue([{}]);

    expect(await notifier.getPending()).toEqual([]);
  });
});

describe.each(['getPermission', 'requestPermission'] as const)('%s', (method) => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'denied'],
  ] as const)('maps %s to %s', async (status, expectedPermission) => {
    const { notifier } = createTestNotifier({ authorizationStatus: AuthorizationStatus[status] });

    expect(await notifier[method]()).toBe(expectedPermission);
  });
});

describe('subscribeToTaps', () => {
  async function createTapTest() {
    const testNotifier = createTestNotifier();
    const { notification } = await testNotifier.scheduleTrigger();
    const press = { type: EventType.PRESS, detail: { notification } };
    return { ...testNotifier, press, listener: jest.fn() };
  }

  it('reports a tap in the foreground', async () => {
    const { notifier, listener, press, emitForegroundEvent } = await createTapTest();
    notifier.subscribeToTaps(listener);

    emitForegroundEvent(press);

    expect(listener.mock.calls).toEqual([[ID]]);
  });

  it('reports a background tap that precedes the subscription', async () => {
    const { notifier, listener, press, emitBackgroundEvent } = await createTapTest();
    await emitBackgroundEvent(press);

    notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[ID]]);
  });

  it('reports the tap that launched the app', async () => {
    const { notifier, nativeModule, listener, press } = await createTapTest();
    nativeModule.getInitialNotification.mockResolvedValue(press.detail);

    notifier.subscribeToTaps(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[ID]]);
  });

  it('reports a tap once when it is both an event and the initial notification', async () => {
    const { notifier, nativeModule, listener, press, emitForegroundEvent } = await createTapTest();
    nativeModule.getInitialNotification.mockResolvedValue(press.detail);

    notifier.subscribeToTaps(listener);
    emitForegroundEvent(press);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[ID]]);
  });

  it('reports a tap on a later delivery with the same id', async () => {
    const { notifier, listener, press, emitForegroundEvent, scheduleTrigger } =
      await createTapTest();
    const { notification } = await scheduleTrigger({ fireAt: FIRE_AT + HOUR_MS });
    notifier.subscribeToTaps(listener);

    emitForegroundEvent(press);
    emitForegroundEvent({ ...press, detail: { notification } });

    expect(listener.mock.calls).toEqual([[ID], [ID]]);
  });

  it.each(['DELIVERED', 'DISMISSED'] as const)('ignores a %s event', async (type) => {
    const { notifier, listener, press, emitForegroundEvent } = await createTapTest();
    notifier.subscribeToTaps(listener);

    emitForegroundEvent({ ...press, type: EventType[type] });

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a listener that has unsubscribed', async () => {
    const { notifier, listener, press, emitForegroundEvent } = await createTapTest();
    const unsubscribe = notifier.subscribeToTaps(listener);

    unsubscribe();
    emitForegroundEvent(press);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a failure to read the initial notification as an error', async () => {
    const { notifier, nativeModule, errorReporter, listener } = await createTapTest();
    const error = new Error('getInitialNotification failed');
    nativeModule.getInitialNotification.mockRejectedValue(error);

    notifier.subscribeToTaps(listener);
    await jest.runAllTimersAsync();

    expect(errorReporter.errors).toEqual([error]);
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('escapes the title and the body as HTML', async () => {
      const { notification } = await createTestNotifier().scheduleTrigger({
        title: 'a <b> & c',
        body: 'd < e\nf',
      });

      expect(notification).toMatchObject({
        title: 'a &lt;b&gt; &amp; c',
        body: 'd &lt; e<br>f',
        android: { style: { text: 'd &lt; e<br>f' } },
      });
    });

    it.each([
      ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
      ['NOT_SUPPORTED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
      ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    ] as const)('with the exact-alarm setting %s, uses %s', async (setting, expectedType) => {
      const { scheduleTrigger } = createTestNotifier({
        alarm: AndroidNotificationSetting[setting],
      });

      const { trigger } = await scheduleTrigger();

      expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
    });

    it('reports a missing exact-alarm grant', async () => {
      const { notifier } = createTestNotifier({ alarm: AndroidNotificationSetting.DISABLED });

      expect(await notifier.canScheduleExactAlarms()).toBe(false);
    });

    it('opens the exact-alarm settings', async () => {
      const { notifier, nativeModule } = createTestNotifier();

      await notifier.openExactAlarmSettings();

      expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
    });

    it('posts to a channel with a translated name and the default sound', async () => {
      const { nativeModule, scheduleTrigger } = createTestNotifier();

      const { notification } = await scheduleTrigger();

      expect(notification.android.channelId).toBe('reminder');
      expect(nativeModule.createChannel.mock.calls).toMatchObject([
        [{ id: 'reminder', name: 'Erinnerungen', sound: 'default' }],
      ]);
    });

    it('sets the press action that opens the app', async () => {
      const { notification } = await createTestNotifier().scheduleTrigger();

      expect(notification.android.pressAction).toMatchObject({
        id: 'default',
        launchActivity: 'default',
      });
    });

    it('uses the small icon of the config plugin', async () => {
      const { notification } = await createTestNotifier().scheduleTrigger();

      expect(notification.android.smallIcon).toBe('notification_icon');
    });

    it('cancels the alarm of a notification that it displays directly', async () => {
      const cancelTriggerNotification = jest.spyOn(notifee, 'cancelTriggerNotification');

      await createTestNotifier().notifier.schedule(ID, NOW, 'Title', 'Body');

      expect(cancelTriggerNotification).toHaveBeenCalledWith(ID);
    });

    it('prompts although the status is DENIED before the first request', async () => {
      const { notifier, nativeModule } = createTestNotifier({
        authorizationStatus: AuthorizationStatus.DENIED,
      });
      nativeModule.requestPermission.mockResolvedValue({
        authorizationStatus: AuthorizationStatus.AUTHORIZED,
      });

      expect(await notifier.requestPermission()).toBe('granted');
    });
  });
} else {
  describe('on iOS', () => {
    it('does not escape text', async () => {
      const { notification } = await createTestNotifier().scheduleTrigger({ title: 'a <b> & c' });

      expect(notification.title).toBe('a <b> & c');
    });

    it('plays the default sound', async () => {
      const { notification } = await createTestNotifier().scheduleTrigger();

      expect(notification.ios.sound).toBe('default');
    });

    it('needs no exact-alarm grant', async () => {
      const { notifier } = createTestNotifier({ alarm: AndroidNotificationSetting.DISABLED });

      expect(await notifier.canScheduleExactAlarms()).toBe(true);
    });
  });
}
