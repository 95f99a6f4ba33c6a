import { NOW } from '@test/builders';

import { getAccessState, getLockTime } from '../entitlement';
import { DAY_MS } from '../time';

const ACTIVE = { active: true, productId: 'yearly', expiresAt: NOW + DAY_MS, lastCheckedAt: NOW };
const INACTIVE = { ...ACTIVE, active: false };

describe('getAccessState', () => {
  it.each([
    ['entitled', 'at the check', NOW],
    ['entitled', 'after expiresAt', NOW + 2 * DAY_MS],
    ['entitled', '1 ms under 7 days after the check', NOW + 7 * DAY_MS - 1],
    ['unconfirmed', '7 days after the check', NOW + 7 * DAY_MS],
    ['entitled', '1 day before the check', NOW - DAY_MS],
    ['unconfirmed', 'over 1 day before the check', NOW - DAY_MS - 1],
  ])('is %s %s', (expectedState, _name, now) => {
    expect(getAccessState(ACTIVE, now)).toBe(expectedState);
  });

  it('is inactive immediately after an inactive answer', () => {
    expect(getAccessState(INACTIVE, NOW)).toBe('inactive');
  });
});

describe('getLockTime', () => {
  it('is 7 days after the last check', () => {
    expect(getLockTime(ACTIVE, NOW + DAY_MS)).toBe(Date.parse('2027-01-15T10:00Z'));
  });

  it('is now without an entitlement', () => {
    expect(getLockTime(INACTIVE, NOW)).toBe(NOW);
  });
});
