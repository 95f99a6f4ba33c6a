import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { ALL_CLEAR_ENTRY, FROG_ENTRY } from './entryFixtures';
import { createWidgetPublisher } from '../createWidgetPublisher';

const mockAndroidModule = { publishTimeline: jest.fn(), claimLaunchUrl: jest.fn() };
const mockIosWidget = { updateTimeline: jest.fn() };

jest.mock('expo-linking');
jest.mock('expo-widgets', () => ({ createWidget: () => mockIosWidget }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'AndroidWidget' ? mockAndroidModule : expo.requireNativeModule(name),
  };
});

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('schedules each entry at its start time', async () => {
    await createWidgetPublisher().publishTimeline([FROG_ENTRY, ALL_CLEAR_ENTRY]);

    expect(mockIosWidget.updateTimeline.mock.lastCall[0]).toMatchObject([
      { date: new Date('2027-01-08T10:00Z'), props: { title: 'Call the dentist' } },
      { date: new Date('2027-01-08T12:00Z'), props: { title: 'All clear' } },
    ]);
  });

  it('omits null fields from the props', async () => {
    await createWidgetPublisher().publishTimeline([ALL_CLEAR_ENTRY]);

    const [{ props }] = mockIosWidget.updateTimeline.mock.lastCall[0];
    expect(Object.keys(props)).toEqual(['appearance', 'title', 'url', 'colors']);
  });

  it('rejects when the native call throws', async () => {
    mockIosWidget.updateTimeline.mockImplementationOnce(() => {
      throw new Error('updateTimeline failed');
    });

    await expect(createWidgetPublisher().publishTimeline([FROG_ENTRY])).rejects.toThrow(
      'updateTimeline failed',
    );
  });

  it('reports the launch URL', () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue('onehop://widget?taskId=call');
    const listener = jest.fn();

    createWidgetPublisher().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['call']]);
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('sends the entries as JSON, each with its URL', async () => {
    await createWidgetPublisher().publishTimeline([FROG_ENTRY, ALL_CLEAR_ENTRY]);

    expect(JSON.parse(mockAndroidModule.publishTimeline.mock.lastCall[0])).toEqual([
      { ...FROG_ENTRY, url: 'onehop://widget?taskId=call' },
      { ...ALL_CLEAR_ENTRY, url: 'onehop://widget' },
    ]);
  });

  it.each([
    ['reports a new launch URL', true, [['call']]],
    ['ignores a redelivered launch URL', false, []],
  ])('%s', (_name, isClaimed, expectedCalls) => {
    jest
      .mocked(Linking.getLinkingURL)
      .mockReturnValue('onehop://widget?taskId=call&launchNumber=3');
    mockAndroidModule.claimLaunchUrl.mockReturnValue(isClaimed);
    const listener = jest.fn();

    createWidgetPublisher().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
