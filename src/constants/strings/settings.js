import {formatCount} from './formatCount';

export const settings = {
  version: version => `Cratelane ${version}`,

  account: {
    admin: 'Admin',
    changePassword: 'Change password',
  },

  theme: {
    title: 'Theme',
    preferences: {light: 'Light', dark: 'Dark', system: 'System'},
  },

  administration: {
    title: 'Administration',
    users: 'Users',
    usersHint: 'Accounts and permissions',
    userCounts: ({activeCount, disabledCount}) =>
      disabledCount > 0
        ? `${activeCount} active, ${disabledCount} disabled`
        : `${activeCount} active`,
  },

  signOut: {
    unsentTitle: count => `${formatCount(count, 'location')} not sent yet`,
    unsentMessage:
      'Signing out deletes what you captured on this phone. Stay signed in, and it’s sent once the server can be reached.',
    confirm: 'Delete and sign out',
    cancel: 'Stay signed in',
  },

  depot: {
    title: 'Depot',
    purpose: 'Every route starts and ends here',
    missingTitle: 'No depot yet',
    missingMessage: 'Needed before you can plan a route',
    name: 'Depot name',
    namePlaceholder: 'Main warehouse',
    captureSubtitle: 'Stand where the vans are loaded',
    locationRequired: 'Capture the location or enter its coordinates',
    existingRoutesNote: 'Routes already planned keep their starting point.',
    save: 'Save depot',
    saved: 'Depot saved',
  },

  organization: {
    title: 'Organization',
    name: 'Business name',
    nameRequired: 'Enter your business’s name',
    currency: 'Currency',
    currencySearch: 'Search name or code',
    timeZone: 'Time zone',
    timeZoneSearch: 'Search city or country',
    timeZoneHint: 'Sets when a new delivery day begins.',
    proposedTimeZoneHint: 'Suggested from this phone. Save to use it.',
    universalTime: 'Coordinated Universal Time',
    estimates: 'Route estimates',
    distanceUnit: 'Distance unit',
    distanceUnits: {km: 'Kilometers', mi: 'Miles'},
    speed: 'Average speed',
    speedUnits: {km: 'km/h', mi: 'mph'},
    stopDuration: 'Time per stop',
    minutes: 'min',
    outOfRange: (min, max) => `Enter a whole number from ${min} to ${max}`,
    estimatesNote: 'Used to estimate how long a route takes.',
    save: 'Save settings',
    saved: 'Settings saved',
  },

  currencyChange: {
    title: currencyCode => `Change the currency to ${currencyCode}?`,
    message: (oldAmount, newAmount) =>
      `Amounts aren’t converted. An order of ${oldAmount} will show as ${newAmount}, and prices change the same way.`,
    confirm: 'Change currency',
  },

  checklist: {
    link: 'Finish setting up',
    finishLater: 'Finish later',
    title: firstName => `Welcome, ${firstName}`,
    message: 'Four steps to get your business running.',
    completeTitle: 'You’re all set',
    completeMessage: 'Take orders, then plan your first route.',
    progress: (doneCount, stepCount) => `${doneCount} of ${stepCount} done`,
    stepLabel: (title, isDone) => `${title}, ${isDone ? 'done' : 'to do'}`,
    firstOrder: 'Take your first order',
    organization: {
      title: 'Set depot and currency',
      support: 'Needed for routes and prices',
      setCurrency: 'Set currency',
      setDepot: 'Set depot',
    },
    products: {
      title: 'Add your products',
      support: 'With their IDs, units and prices',
      add: 'Add a product',
    },
    buyers: {
      title: 'Add your buyers',
      support: 'With their locations, for routing',
      add: 'Add a buyer',
    },
    team: {
      title: 'Add your team',
      support: 'Sales staff, drivers and coordinators',
      add: 'Add a user',
    },
  },

  privacy: {
    title: 'Privacy',
    summaryTitle: 'Your data stays with your organization',
    summaryMessage:
      'Apart from maps, Cratelane talks only to your organization’s own server, and that connection is encrypted. It has no ads or tracking.',
    server: {
      title: 'On the server',
      account: {
        title: 'Your account',
        text: 'Your name, username, permissions, sign-in times and email address, if you have one. Your password is kept only in a form that can’t be read back. Failed sign-ins are counted with their network address.',
      },
      buyers: {
        title: 'Buyers',
        text: 'Their names, contacts, phone numbers, addresses, locations and your team’s notes.',
      },
      activity: {
        title: 'Your work',
        text: 'Who took each order, drove each route, made each delivery and captured each location, and when.',
      },
    },
    phone: {
      title: 'On this phone',
      cache: {
        title: 'A copy for working offline',
        text: 'The buyers, products, orders and routes you may see, and locations waiting to be sent. Signing out deletes them.',
      },
      tokens: {
        title: 'Your sign-in',
        text: 'Kept in the phone’s secure storage until you sign out. Your password isn’t saved.',
      },
    },
    location: {
      title: 'Location and maps',
      position: {
        title: 'Your position',
        text: 'Read only while you capture a buyer’s or the depot’s location. It’s never followed along a route or in the background.',
      },
      maps: {
        title: 'Maps and navigation',
        text: 'Map images come from your phone’s map provider, Apple or Google, which learns the area shown. Opening navigation hands the stops’ coordinates to the map app you choose.',
      },
    },
    contact:
      'To see, correct or remove what’s kept about you, ask your administrator.',
  },
};
