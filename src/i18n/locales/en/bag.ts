export const bag = {
  title: 'Tasks Bag',
  search: 'Search by title',
  clearSearch: 'Clear the search',
  segments: { available: 'Available now', queued: 'Queued', completed: 'Completed', all: 'All' },
  groups: {
    inQueueOrder: 'In queue order',
    available: 'Available now',
    queued: 'Queued',
    otherContext: 'In another context',
    inRepair: 'In the Repair Shop',
    removed: 'Removed',
    completed: 'Completed',
  },
  laterToday: 'Later today',
  ready: 'Ready now',
  doneThisWeek_one: '{{count}} done this week',
  doneThisWeek_other: '{{count}} done this week',
  withFrogs_one: '{{summary}}, including a Frog',
  withFrogs_other: '{{summary}}, {{count}} of them Frogs',
  empty: {
    available: {
      title: 'Nothing is ready now',
      message: 'Tasks line up here when their time comes.',
    },
    queued: {
      title: 'Nothing is waiting',
      message: 'Tasks that you delay or plan for later rest here.',
    },
    completed: {
      title: 'Nothing finished yet',
      message: 'Each task that you finish is kept here.',
    },
    all: {
      title: 'Your bag is empty',
      message: 'Put a task in, and stop carrying it in your head.',
    },
  },
  noResults: {
    title: 'No matches',
    message: 'No title here contains “{{query}}”.',
    searchAll: 'Search all tasks',
  },
};
