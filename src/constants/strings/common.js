export const common = {
  appName: 'Cratelane',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  retry: 'Retry',
};
