import { fireEvent, screen } from '@testing-library/react-native';

import { completeTask, removeTask } from '@/domain/taskActions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, NOW } from '@test/builders';
import {
  advanceTimers,
  enterText,
  getCardTitle,
  getToast,
  pressButton,
  pressTab,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openEditor(task, now = NOW) {
  const app = await renderApp({ now, tasks: [task] });
  await pressTab('Bag');
  await pressTab('All');
  await pressButton(/^Task,/);
  return app;
}

describe('an open task', () => {
  it('opens from a tap on its card', async () => {
    await renderApp({ tasks: [buildTask()] });

    fireEvent.press(screen.getByText('Task'));
    await advanceTimers();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Task');
  });

  it('keeps a fired reminder when the title changes', async () => {
    const app = await openEditor(buildTask({ reminderAt: NOW - HOUR_MS }));
    await enterText('Title', 'Corrected');

    await pressButton('Save');

    expect(await app.storage.loadTask('Task')).toMatchObject({
      title: 'Corrected',
      reminderAt: NOW - HOUR_MS,
    });
  });

  it('saves the draft when it is marked as done', async () => {
    const app = await openEditor(buildTask());
    await enterText('Notes', 'Paid by card');

    await pressButton('Mark as done');

    expect(await app.storage.loadTask('Task')).toMatchObject({
      status: 'done',
      notes: 'Paid by card',
    });
  });

  it('can be decided when it is an Orange', async () => {
    await openEditor(buildOrange());
    await pressButton('Decide');

    await pressButton('Choose “Keep plan”');

    expect(screen.getByRole('button', { name: 'Task, Chose “Keep plan”' })).toBeOnTheScreen();
  });

  it('can end its delay', async () => {
    const app = await openEditor(buildTask({ delayedUntil: NOW + DAY_MS }));

    await pressButton('End the delay');

    expect(await app.storage.loadTask('Task')).toMatchObject({ delayedUntil: null });
  });

  it('is deleted only after confirmation', async () => {
    const app = await openEditor(buildTask());
    await pressButton('Delete task');
    expect(await app.storage.loadTask('Task')).not.toBeNull();

    await pressButton('Delete');

    expect(await app.storage.loadTask('Task')).toBeNull();
  });

  it('rejects changed options once the Orange has defaulted', async () => {
    const app = await openEditor(buildOrange({ deadline: NOW + MINUTE_MS }));
    await enterText('Option 2', 'Cancel');
    await app.waitInForeground(MINUTE_MS);

    await pressButton('Save');

    expect(getToast()).toHaveTextContent(/Reopen it to save these changes/);
  });

  it('is no longer stalled after its start moves to the future', async () => {
    const app = await openEditor(buildTask(), NOW + 14 * DAY_MS);
    await pressButton(/^Available from/);
    await pressButton('Next week');

    await pressButton('Save');

    expect(await app.storage.loadTask('Task')).toMatchObject({ repairReason: 'none' });
  });

  it('keeps the draft when the Orange defaults meanwhile', async () => {
    const app = await openEditor(buildOrange({ deadline: NOW + MINUTE_MS }));
    await enterText('Notes', 'Typed before the deadline');

    await app.waitInForeground(MINUTE_MS);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed before the deadline');
  });
});

describe('a closed task', () => {
  it.each([
    ['Reopen', completeTask],
    ['Restore', removeTask],
  ])('returns to Now on %s', async (label, closeTask) => {
    await openEditor(closeTask(buildTask(), NOW));

    await pressButton(new RegExp(`^${label}`));

    await pressTab('Now');
    expect(getCardTitle()).toBe('Task');
  });

  it('says which deadline a defaulted Orange gets on Reopen', async () => {
    await openEditor(buildOrange({ deadline: NOW }), NOW + HOUR_MS);

    expect(screen.getByText('Gets a new deadline, tomorrow at 18:00')).toBeOnTheScreen();
  });

  it('is copied without its progress on "Add again"', async () => {
    const app = await openEditor(completeTask(buildElephant({ biteTitles: ['A'] }), NOW));
    await pressButton(/^Add again/);

    await pressButton('Save');

    expect(await app.storage.loadOpenTasks()).toMatchObject([
      { id: 'id-1', title: 'Task', bites: [{ title: 'A', done: false }] },
    ]);
  });
});
