export const common = {
  appName: 'Cratelane',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  settings: 'Settings',
  signOut: 'Sign out',
  today: 'Today',
  unknownValue: '–',

  offline: {
    title: 'You’re offline · view only',
    lastSynced: time => `Last synced ${time}`,
    neverSynced: 'Nothing has synced yet',
    unavailableTitle: 'Not available offline',
    unavailableMessage:
      'This isn’t on your phone yet. It loads once you’re connected.',
  },

  loading: {
    label: 'Loading',
    failedTitle: 'Couldn’t load this',
    profileFailedTitle: 'Couldn’t load your account',
    refreshFailedTitle: 'Couldn’t refresh',
    notFoundTitle: 'This no longer exists',
    notFoundMessage: 'Someone on your team may have deleted it.',
    noResultsTitle: 'No matches',
    noResultsMessage: searchText =>
      `Nothing matches “${searchText}”. Check the spelling or try fewer words.`,
  },

  errors: {
    forbidden: "You don't have access to this",
    notFound: 'This no longer exists.',
    rateLimited: 'Too many requests. Wait a moment and try again.',
    unexpected: 'Something went wrong. Please try again.',
    unreachable: 'Can’t reach the server. Check your connection and try again.',
  },

  forms: {
    saveFailedTitle: 'Not saved',
    required: 'This is required',
    tooLong: maxLength => `Use ${maxLength} characters or fewer`,
    invalidCharacter: 'This has a character that can’t be saved. Retype it.',
    invalidValue: 'This can’t be saved. Check it and try again.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered here hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  recovery: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Everything you saved is safe.',
    action: 'Reload the app',
  },

  tabs: {
    orders: 'Orders',
    routes: 'Routes',
    buyers: 'Buyers',
    products: 'Products',
  },

  noAccess: {
    title: 'Nothing here for you yet',
    message:
      'Your account has no features turned on. Ask your administrator for access.',
    action: 'Check again',
  },

  formats: {
    todayAt: time => `today at ${time}`,
    yesterdayAt: time => `yesterday at ${time}`,
    dayAt: (day, time) => `${day} at ${time}`,
  },
};
