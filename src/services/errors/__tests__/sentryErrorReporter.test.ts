import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '../errorReporter';
import { createSentryErrorReporter } from '../sentryErrorReporter';

// This is the real SDK. On import it starts a 5 s interval, which would delay Jest's exit.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-device', () => ({ modelName: 'Pixel 9' }));

const DSN = 'https://publickey@sentry.invalid/1';
const TASK_TITLE = 'Call the oncologist';
const INSTALLATION_ID = '5F3A09C1-7B2E-4D6A-9C11-0E8D4B7A2F63';
const BUNDLE_PATH = `/var/containers/Bundle/Application/${INSTALLATION_ID}/Onehop.app/main.jsbundle`;
const HERMES_STACK = `TypeError: Write failed\n    at saveTask (address at ${BUNDLE_PATH}:1:2048)`;
const DEBUG_ID = 'b7e2c4d0-1f3a-4c5e-8a9b-6d0f2e4c8a1b';

const fetchMock = jest.fn<Promise<Partial<Response>>, [string, { body: string }]>();
const enablePromiseRejectionTracker = jest.fn();
const defaultErrorHandler = jest.fn();

/** Each request body is an envelope: its header, an item header and the event, one a line. */
async function getRequestBodies(): Promise<string[]> {
  await new Promise((resolve) => setImmediate(resolve));
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

async function getOnlyRequestBody(): Promise<string> {
  const requestBodies = await getRequestBodies();
  expect(requestBodies).toHaveLength(1);
  return requestBodies.join();
}

async function getSentEvent(): Promise<Sentry.ErrorEvent> {
  const [, , eventJson = ''] = (await getOnlyRequestBody()).split('\n');
  return JSON.parse(eventJson);
}

async function getSentException(): Promise<Sentry.Exception | undefined> {
  return (await getSentEvent()).exception?.values?.[0];
}

function createSaveError(message = 'Write failed'): Error {
  return new TypeError(message);
}

beforeAll(() => {
  Object.assign(globalThis, {
    fetch: fetchMock,
    // metro.config.js adds this global to each bundle.
    _sentryDebugIds: { [HERMES_STACK]: DEBUG_ID },
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
  });
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Headers() });
});

afterEach(() => {
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clear();
});

describe.each([undefined, ''])('with the DSN %p', (dsn) => {
  it('does not initialise the SDK', () => {
    createSentryErrorReporter(dsn);

    expect(Sentry.getClient()).toBeUndefined();
  });

  it('sends nothing', async () => {
    createSentryErrorReporter(dsn).reportError(createSaveError());

    expect(await getRequestBodies()).toEqual([]);
  });
});

describe('with a DSN', () => {
  let reporter: ErrorReporter;

  beforeEach(() => {
    reporter = createSentryErrorReporter(DSN);
  });

  it('sends nothing until an error occurs', async () => {
    expect(await getRequestBodies()).toEqual([]);
  });

  it("sends the error's type", async () => {
    reporter.reportError(createSaveError());

    expect(await getSentException()).toMatchObject({ type: 'TypeError', value: '[redacted]' });
  });

  it('sends the stack', async () => {
    reporter.reportError(createSaveError('First line\nSecond line'));

    expect((await getSentException())?.stacktrace?.frames?.at(-1)).toMatchObject({
      function: 'createSaveError',
      lineno: expect.any(Number),
      colno: expect.any(Number),
    });
  });

  it('sends the app version', async () => {
    reporter.reportError(createSaveError());

    expect((await getSentEvent()).release).toBe('onehop@1.2.3');
  });

  it('sends the device model as the only context', async () => {
    reporter.reportError(createSaveError());

    expect((await getSentEvent()).contexts).toEqual({ device: { model: 'Pixel 9' } });
  });

  it("sends a native module's error code", async () => {
    reporter.reportError(Object.assign(createSaveError(), { code: 'ERR_PLAY_BILLING_3' }));

    expect((await getSentException())?.value).toBe('ERR_PLAY_BILLING_3');
  });

  it.each<[string, unknown]>([
    ['the message', new Error(`Cannot save "${TASK_TITLE}"`)],
    ['a multi-line message', new Error(`Cannot save:\n${TASK_TITLE}\nNotes: oncologist at 9`)],
    ['a message line with a URL', new Error('Cannot save:\nhttps://oncologist.example/visit:1:2')],
    ['a message line in frame format', new Error('Cannot save:\n    at oncologist (room:10:30)')],
    ['the cause', new Error('Write failed', { cause: new Error(TASK_TITLE) })],
    ['the code', Object.assign(new Error('Write failed'), { code: TASK_TITLE })],
    ['a thrown string', TASK_TITLE],
    ['a thrown object', { name: TASK_TITLE, message: TASK_TITLE, notes: TASK_TITLE }],
  ])('omits user text in %s', async (_description, thrownValue) => {
    reporter.reportError(thrownValue);

    expect(await getOnlyRequestBody()).not.toContain('oncologist');
  });

  it("omits the installation id in the bundle's path", async () => {
    reporter.reportError(Object.assign(createSaveError(), { stack: HERMES_STACK }));

    expect(await getOnlyRequestBody()).not.toContain(INSTALLATION_ID);
  });

  it("sends the debug id that selects the bundle's source map", async () => {
    reporter.reportError(Object.assign(createSaveError(), { stack: HERMES_STACK }));

    expect((await getSentEvent()).debug_meta?.images).toMatchObject([{ debug_id: DEBUG_ID }]);
  });

  it('sends only the allowed fields, whatever the scope holds', async () => {
    Sentry.setUser({ id: 'user-1' });
    Sentry.setTag('taskId', 'task-1');
    Sentry.setExtra('title', TASK_TITLE);
    Sentry.addBreadcrumb({ message: TASK_TITLE });

    reporter.reportError(createSaveError());

    expect(Object.keys(await getSentEvent()).sort()).toEqual([
      'contexts',
      'environment',
      'event_id',
      'exception',
      'level',
      'platform',
      'release',
      'sdk',
      'timestamp',
    ]);
  });

  it('tells Sentry not to infer an IP address', async () => {
    reporter.reportError(createSaveError());

    expect((await getSentEvent()).sdk?.settings).toEqual({ infer_ip: 'never' });
  });

  it('sends an unhandled error as fatal, with its message redacted', async () => {
    ErrorUtils.getGlobalHandler()(createSaveError(TASK_TITLE), true);

    expect(await getSentEvent()).toMatchObject({
      level: 'fatal',
      exception: { values: [{ value: '[redacted]', mechanism: { handled: false } }] },
    });
  });

  it("passes an unhandled error on to React Native's handler", async () => {
    const error = createSaveError('Render failed');

    ErrorUtils.getGlobalHandler()(error, true);
    await getRequestBodies();

    expect(defaultErrorHandler).toHaveBeenLastCalledWith(error, true);
  });

  it('sends an unhandled rejection, with its message redacted', async () => {
    const [rejectionTracker] = enablePromiseRejectionTracker.mock.lastCall;

    rejectionTracker.onUnhandled(1, createSaveError(TASK_TITLE));

    expect(await getSentException()).toMatchObject({
      value: '[redacted]',
      mechanism: { type: 'onunhandledrejection' },
    });
  });

  it('drops the event without a retry when the request fails', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    reporter.reportError(createSaveError());

    expect(await getRequestBodies()).toHaveLength(1);
  });
});
