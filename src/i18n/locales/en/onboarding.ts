export const onboarding = {
  next: 'Next',
  skip: 'Skip',
  queue: {
    title: 'See one task, not the whole list',
    message: 'Add everything on your mind. Onehop picks the order and shows you only what’s next.',
    example: 'Call the dentist',
  },
  types: {
    title: 'Some tasks need a different nudge',
    message: 'Give a task a type when it’s hard to start, too big, or a choice you keep circling.',
  },
  repair: {
    title: 'Stuck tasks get a better plan',
    message:
      'Nothing turns red here. A task that slips waits in the Repair Shop until one small fix brings it back.',
    example: 'Clear out the garage',
  },
  permission: {
    title: 'A nudge, never a nag',
    message: 'Allow notifications, and you can put a task out of your mind until it matters.',
    uses: {
      reminders: 'The reminders that you set',
      summary: 'One short summary a day',
      decisions: 'A note when a decision’s time is up',
    },
    allow: 'Allow notifications',
  },
  contexts: {
    title: 'Where do you get things done?',
    message:
      'Contexts hide what you can’t do where you are. They’re optional, and you can change them later.',
    suggestions: { home: 'Home', office: 'Office', errands: 'Errands', computer: 'Computer' },
  },
};
