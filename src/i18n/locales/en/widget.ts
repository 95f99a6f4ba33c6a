export const widget = {
  next: 'Next · {{type}}',
  due: 'Due {{dateTime}}',
  allClear: 'All clear',
  locked: 'Open the app to unlock',
};
