import { NOW } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import { getDeadlinePresets, getStartPresets } from '../timePresets';

describe('getStartPresets', () => {
  it('offers 1 h, 18:00, tomorrow 09:00 and next Monday 09:00', () => {
    expect(getStartPresets(NOW)).toEqual([
      { id: 'inOneHour', time: Date.parse('2027-01-08T11:00Z') },
      { id: 'thisEvening', time: Date.parse('2027-01-08T18:00Z') },
      { id: 'tomorrow', time: Date.parse('2027-01-09T09:00Z') },
      { id: 'nextWeek', time: Date.parse('2027-01-11T09:00Z') },
    ]);
  });

  it.each([
    ['17:59:59.999', ['inOneHour', 'thisEvening', 'tomorrow', 'nextWeek']],
    ['18:00:00.000', ['inOneHour', 'tomorrow', 'nextWeek']],
  ])('at %s offers %j', (time, expectedIds) => {
    const presets = getStartPresets(Date.parse(`2027-01-08T${time}Z`));

    expect(presets.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['America/New_York', '2027-03-13T20:00-05:00', 'tomorrow', '2027-03-14T13:00Z'],
    ['Pacific/Auckland', '2027-09-25T23:30+12:00', 'tomorrow', '2027-09-26T09:00+13:00'],
    ['Europe/Berlin', '2027-10-31T02:30+02:00', 'inOneHour', '2027-10-31T02:30+01:00'],
    ['Europe/Berlin', '2027-03-28T01:00+01:00', 'thisEvening', '2027-03-28T18:00+02:00'],
    ['UTC', '2027-01-10T23:59Z', 'nextWeek', '2027-01-11T09:00Z'],
    ['UTC', '2027-01-11T00:00Z', 'nextWeek', '2027-01-18T09:00Z'],
  ])('in %s at %s, sets %s to %s', (timeZone, now, id, expectedTime) => {
    setTimeZone(timeZone);

    expect(getStartPresets(Date.parse(now))).toContainEqual({ id, time: Date.parse(expectedTime) });
  });
});

describe('getDeadlinePresets', () => {
  it('offers only future deadlines', () => {
    expect(getDeadlinePresets(Date.parse('2027-01-08T18:00Z'))).toEqual([
      { id: 'tomorrow', time: Date.parse('2027-01-09T18:00Z') },
      { id: 'inThreeDays', time: Date.parse('2027-01-11T18:00Z') },
      { id: 'inOneWeek', time: Date.parse('2027-01-15T18:00Z') },
    ]);
  });
});
