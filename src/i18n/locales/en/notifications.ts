export const notifications = {
  channels: {
    reminder: 'Reminders',
    orange: 'Orange decisions',
    frogTimer: 'Frog timer',
    summary: 'Daily summary',
  },
  reminder: {
    plain: 'Here’s the reminder you asked for.',
    nextBite: 'Next bite: {{bite}}',
    due: 'Due {{dateTime}}',
    wasDue: 'Was due {{dateTime}}',
  },
  orange: 'Time ran out, so your fallback was applied: {{option}}',
  frogTimer: 'Your 2 minutes are up. Done, or keep going?',
  summary: {
    title: 'Your day at a glance',
    body_one: '{{count}} available, {{dueTodayCount}} due today, {{repairCount}} in repair',
    body_other: '{{count}} available, {{dueTodayCount}} due today, {{repairCount}} in repair',
  },
};
