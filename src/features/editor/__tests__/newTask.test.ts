import { fireEvent, screen } from '@testing-library/react-native';

import {
  doubleTapButton,
  enterText,
  getCardTitle,
  getToast,
  pressButton,
  pressControl,
  pressRadio,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function startDraft(options?) {
  const app = await renderApp(options);
  await pressButton('New task');
  await enterText('Title', 'Draft');
  return app;
}

async function saveAndLoadTask(app) {
  await pressButton('Save');
  const [task] = await app.storage.loadOpenTasks();
  return task;
}

describe('saving', () => {
  it('needs only a title, and returns to Now', async () => {
    await startDraft();

    await pressButton('Save');

    expect(getCardTitle()).toBe('Draft');
  });

  it('creates one task on a double tap', async () => {
    const app = await startDraft();

    await doubleTapButton('Save');

    expect(await app.storage.loadOpenTasks()).toHaveLength(1);
  });

  it('keeps a title of 119 letters and an emoji whole', async () => {
    const app = await startDraft();
    const title = `${'a'.repeat(119)}🐸`;
    await enterText('Title', title);

    expect(await saveAndLoadTask(app)).toMatchObject({ title });
  });

  it('says when a task that is not on Now will be', async () => {
    await startDraft();
    await pressButton(/^Available from/);
    await pressButton('Tomorrow');

    await pressButton('Save');

    expect(getToast()).toHaveTextContent(/Available tomorrow at 09:00/);
  });

  it('keeps the draft and stores nothing when the write fails midway', async () => {
    const app = await startDraft();
    await pressRadio('Elephant');
    await enterText('Bite 1', 'A');
    app.database.shouldFail = (sql) => sql.includes('INSERT INTO bites');

    await pressButton('Save');

    expect(getToast()).toHaveTextContent(/That didn’t save/);
    expect(screen.getByLabelText('Bite 1')).toHaveDisplayValue('A');
    expect(await app.storage.loadOpenTasks()).toEqual([]);
  });
});

describe('fields', () => {
  it('stores a window', async () => {
    const app = await startDraft();
    await pressButton(/^Only during/);
    await pressControl('checkbox', 'Sunday');
    await enterText('Until', '12:30');
    await pressButton('Set these hours');

    expect(await saveAndLoadTask(app)).toMatchObject({
      windowDays: [0, 1, 2, 3, 4, 5],
      windowStart: '09:00',
      windowEnd: '12:30',
    });
  });

  it('rejects a window that ends before it starts', async () => {
    await startDraft();
    await pressButton(/^Only during/);

    await enterText('Until', '08:00');

    expect(screen.getByText('The end must be later than the start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set these hours' })).toBeDisabled();
  });

  it.each(['0', '1441', '1.5', '1e2', 'ten'])('rejects the estimate %j', async (text) => {
    await startDraft();
    await pressRadio('Other');
    await enterText('Estimate in minutes', text);

    await pressButton('Save');

    expect(getToast()).toHaveTextContent(/Enter whole minutes, from 1 to 1440/);
  });

  it('creates and selects a context in place', async () => {
    const app = await startDraft();
    await pressButton('Add a context');
    await enterText('New context', 'Garden');
    await pressButton('Add');

    const { contextId } = await saveAndLoadTask(app);

    expect(await app.storage.loadContexts()).toMatchObject([{ id: contextId, name: 'Garden' }]);
  });

  it('creates a context that was typed but not added before Save', async () => {
    const app = await startDraft();
    await pressButton('Add a context');
    await enterText('New context', 'Garden');

    const { contextId } = await saveAndLoadTask(app);

    expect(await app.storage.loadContexts()).toMatchObject([{ id: contextId, name: 'Garden' }]);
  });

  it('keeps a picked time when a preset then selects the day', async () => {
    await startDraft();
    await pressButton(/^Reminder/);
    await enterText('Time', '15:30');

    await pressButton('Next week');

    expect(screen.getByRole('button', { name: 'Set to Mon 15:30' })).toBeOnTheScreen();
  });

  it('offers Elephant for a Frog over 30 minutes', async () => {
    await startDraft();
    await pressRadio('Frog');
    await pressRadio('1 h');

    await pressButton('Make it an Elephant');

    expect(screen.getByRole('radio', { name: 'Elephant' })).toBeChecked();
  });
});

describe('bites', () => {
  async function startElephantDraft() {
    const app = await startDraft();
    await pressRadio('Elephant');
    await enterText('Bite 1', 'A\r\n\nB\nC');
    return app;
  }

  async function saveAndLoadBiteTitles(app) {
    return (await saveAndLoadTask(app)).bites.map(({ title }) => title);
  }

  it('makes one bite from each pasted line', async () => {
    const app = await startElephantDraft();

    expect(await saveAndLoadBiteTitles(app)).toEqual(['A', 'B', 'C']);
  });

  it('removes a bite', async () => {
    const app = await startElephantDraft();

    await pressButton('Remove bite 2');

    expect(await saveAndLoadBiteTitles(app)).toEqual(['A', 'C']);
  });

  it('moves a bite through an accessibility action', async () => {
    const app = await startElephantDraft();

    fireEvent(screen.getByLabelText('Reorder bite 3'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(await saveAndLoadBiteTitles(app)).toEqual(['A', 'C', 'B']);
  });

  it('keeps the bites while another type is selected', async () => {
    const app = await startElephantDraft();

    await pressRadio('Orange');
    await pressRadio('Elephant');

    expect(await saveAndLoadBiteTitles(app)).toEqual(['A', 'B', 'C']);
  });
});

describe('closing', () => {
  it('asks nothing without changes', async () => {
    await renderApp();
    await pressButton('New task');

    await pressButton('Close');

    expect(screen.getByText('Nothing needs you now')).toBeOnTheScreen();
  });

  it('keeps the draft on "Keep editing"', async () => {
    await startDraft();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
  });

  it('drops the draft on "Discard"', async () => {
    await startDraft();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText('Nothing needs you now')).toBeOnTheScreen();
  });
});
