import { readdirSync } from 'node:fs';

import type { WidgetEnvironment } from 'expo-widgets';

import { TASK_TYPES } from '@/domain/task';

import { ALL_CLEAR_ENTRY, FROG_ENTRY, LOCKED_ENTRY } from './entryFixtures';
import { loadLayout, type RenderLayout, type ViewNode } from './widgetRuntime';
import { createIosWidgetPublisher } from '../iosWidgetPublisher';
import { NextTaskWidget } from '../NextTaskWidget';
import type { WidgetEntry } from '../widgetPublisher';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: mockUpdateTimeline }) }));

const ENVIRONMENT: Partial<WidgetEnvironment> = {
  widgetFamily: 'systemSmall',
  colorScheme: 'light',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

let renderLayout: RenderLayout;

beforeAll(() => {
  renderLayout = loadLayout(String(NextTaskWidget));
});

async function renderEntry(entry: WidgetEntry, overrides: Partial<WidgetEnvironment> = {}) {
  await createIosWidgetPublisher().publishTimeline([entry]);
  const [{ props }] = mockUpdateTimeline.mock.lastCall[0];
  return renderLayout(props, { ...ENVIRONMENT, ...overrides });
}

function getTexts(views: ViewNode[]): string[] {
  return views.flatMap(({ props }) => props.text ?? []);
}

function getRootModifier(views: ViewNode[], type: string) {
  return views[0]?.props.modifiers?.find(({ $type }) => $type === type);
}

describe.each([
  ['systemSmall', 'Frog'],
  ['systemMedium', 'Next · Frog'],
] as const)('the %s layout', (widgetFamily, expectedLabel) => {
  it('shows the type, title and deadline', async () => {
    const views = await renderEntry(FROG_ENTRY, { widgetFamily });

    expect(getTexts(views)).toEqual([expectedLabel, 'Call the dentist', 'Due Fri 12:00']);
  });

  it('has no deadline line for a task without a deadline', async () => {
    const views = await renderEntry({ ...FROG_ENTRY, deadlineLabel: null }, { widgetFamily });

    expect(getTexts(views)).toEqual([expectedLabel, 'Call the dentist']);
  });

  it.each([ALL_CLEAR_ENTRY, LOCKED_ENTRY])('shows only "$title" for $appearance', async (entry) => {
    expect(getTexts(await renderEntry(entry, { widgetFamily }))).toEqual([entry.title]);
  });

  it.each([...TASK_TYPES, 'allClear'] as const)(
    'uses an existing image for %s',
    async (appearance) => {
      const views = await renderEntry({ ...FROG_ENTRY, appearance }, { widgetFamily });

      const image = views.find(({ type }) => type === 'ImageView');
      expect(readdirSync('assets/widget')).toContain(`${image?.props.assetName}.png`);
    },
  );
});

describe('the root view', () => {
  it('links to the task', async () => {
    const views = await renderEntry(FROG_ENTRY);

    expect(getRootModifier(views, 'widgetURL')).toMatchObject({
      url: 'onehop://widget?taskId=call',
    });
  });

  it.each([
    ['light', '#D9F0D5'],
    ['dark', '#244131'],
  ] as const)('has the tint of the task type in %s mode', async (colorScheme, color) => {
    const views = await renderEntry(FROG_ENTRY, { colorScheme });

    expect(getRootModifier(views, 'containerBackground')).toMatchObject({ style: { color } });
  });

  it('draws its own background on iOS 16', async () => {
    const views = await renderEntry(FROG_ENTRY, { widgetContentMargins: undefined });

    expect(getRootModifier(views, 'background')).toMatchObject({ style: { color: '#D9F0D5' } });
  });

  it('has a container background in the placeholder', () => {
    expect(getRootModifier(renderLayout({}, ENVIRONMENT), 'containerBackground')).toBeDefined();
  });
});
