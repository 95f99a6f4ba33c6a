import { screen, within } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildTask, NOW, WEEKDAY_WINDOW } from '@test/builders';
import { pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

async function openCalendar(options?) {
  const app = await renderApp(options);
  await pressTab(/^(Calendar|Agenda|Kalender)$/);
  return app;
}

it('marks a deadline on its local day', async () => {
  setTimeZone('America/Los_Angeles');
  await openCalendar({ tasks: [buildTask({ deadline: Date.parse('2027-03-19T17:00-07:00') })] });

  await pressButton('Next month');
  await pressButton('Next month');

  expect(screen.getByRole('button', { name: /Deadline$/ })).toHaveAccessibleName(
    'Friday 19 March, Deadline',
  );
});

it('marks the next opening of a closed window', async () => {
  await openCalendar({ now: NOW + DAY_MS, tasks: [buildTask(WEEKDAY_WINDOW)] });

  expect(screen.getByRole('button', { name: /Available$/ })).toHaveAccessibleName(
    'Monday 11 January, Available',
  );
});

it.each([
  ['en', 0, 'SMTWTFS', '10111213141516'],
  ['en', 1, 'MTWTFSS', '45678910'],
  ['es', 0, 'DLMXJVS', '10111213141516'],
  ['es', 1, 'LMXJVSD', '45678910'],
  ['de', 0, 'SMDMDFS', '10111213141516'],
  ['de', 1, 'MDMDFSS', '45678910'],
])(
  'puts 10 January under Sunday in %s with first weekday %i',
  async (language, firstWeekday, expectedNames, expectedRow) => {
    await openCalendar({ locale: { languageCodes: [language], firstWeekday } });

    let row = screen.getByText('10');
    while (within(row).queryAllByRole('button').length < 7) row = row.parent;
    expect(row).toHaveTextContent(expectedRow);
    expect(screen.getByTestId('weekday-names', { includeHiddenElements: true })).toHaveTextContent(
      expectedNames,
    );
  },
);

describe('the selected day', () => {
  const tasks = [
    buildTask({ title: 'Evening task', deadline: NOW + DAY_MS + 8 * HOUR_MS, estimateMin: 120 }),
    buildTask({ title: 'Morning task', reminderAt: NOW + DAY_MS, estimateMin: 25 }),
  ];

  it('lists its tasks in time order, with the reason for each', async () => {
    await openCalendar({ tasks });

    await pressButton(/^Saturday 9 January/);

    expect(screen.getAllByText(/ at \d/).map(({ props }) => props.children)).toEqual([
      'Reminder at 10:00',
      'Due at 18:00',
    ]);
  });

  it('shows the total estimate', async () => {
    await openCalendar({ tasks });

    await pressButton(/^Saturday 9 January/);

    expect(screen.getByText('Tomorrow · about 2 h 25 min')).toBeOnTheScreen();
  });

  it('offers a task that becomes available on it when it is empty', async () => {
    await openCalendar();
    await pressButton('Wednesday 20 January');

    await pressButton('Add a task for Wednesday 20 January');

    expect(screen.getByRole('button', { name: 'Available from, 20 Jan 09:00' })).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await openCalendar();
    await pressButton('Next month');

    await pressButton('Today');

    expect(screen.getByRole('button', { name: 'Friday 8 January' })).toBeSelected();
  });
});

it('lists the tasks of the whole week in the week view', async () => {
  await openCalendar({
    tasks: [
      buildTask({ title: 'On Sunday', availableFrom: NOW + 2 * DAY_MS }),
      buildTask({ title: 'On Monday', availableFrom: NOW + 3 * DAY_MS }),
    ],
  });

  await pressTab('Week');

  expect(screen.getByText(/^On /)).toHaveTextContent('On Sunday');
});
