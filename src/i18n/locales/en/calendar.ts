export const calendar = {
  periods: { month: 'Month', week: 'Week' },
  legend: { deadline: 'Deadline', available: 'Available', reminder: 'Reminder' },
  events: {
    deadline: 'Due {{when}}',
    available: 'Available {{when}}',
    reminder: 'Reminder {{when}}',
  },
  totalEstimate: 'about {{duration}}',
  nothingOpen: 'Nothing open from this day',
  addTask: 'Add a task for this day',
  addTaskOn: 'Add a task for {{day}}',
};
