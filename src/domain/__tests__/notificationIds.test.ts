import { NOW } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import {
  getNotificationTaskId,
  getSummaryNotificationId,
  getTaskNotificationId,
} from '../notificationIds';

describe('getNotificationTaskId', () => {
  it.each(['reminder', 'orange', 'frogTimer'] as const)(
    'returns the task id of a %s id',
    (kind) => {
      expect(getNotificationTaskId(getTaskNotificationId(kind, 'a:b'))).toBe('a:b');
    },
  );

  it.each([getSummaryNotificationId(NOW), 'other:a', ''])('returns null for "%s"', (id) => {
    expect(getNotificationTaskId(id)).toBeNull();
  });
});

describe('getSummaryNotificationId', () => {
  it('uses the local day', () => {
    setTimeZone('Pacific/Auckland');

    expect(getSummaryNotificationId(Date.parse('2027-01-08T19:00Z'))).toBe('summary:2027-01-09');
  });
});
