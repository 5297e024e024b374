import {formatCount, formatNumber} from './formatCount';

// A step is its plain text, then the label that the phone's settings show.
const APP_SETTINGS_STEPS = {
  ios: [
    ['Open settings and tap', 'Location'],
    ['Choose', 'While Using the App'],
    ['Turn on', 'Precise Location'],
  ],
  android: [
    ['Open settings and tap', 'Permissions › Location'],
    ['Choose', 'Allow only while using the app'],
    ['Turn on', 'Use precise location'],
  ],
};

export const capture = {
  action: 'Capture location here',
  title: 'Capture location',
  buyerSubtitle: buyerName => `Stand at the door of ${buyerName}`,
  live: 'Live',
  save: 'Save location',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  notNow: 'Not now',

  accuracy: {
    value: meters => `±${formatNumber(meters)} m`,
    label: 'accuracy',
    scaleStart: meters => `${meters} m`,
    required: meters => `${meters} m needed`,
    scaleEnd: 'Exact',
    accurate: 'Good fix',
    low: 'Weak signal',
  },

  lowAccuracy: {
    title: 'Move outdoors and retry',
    message: 'Walls and roofs weaken the signal.',
  },

  noFix: {
    requestingAccess: {
      title: 'Waiting for your permission',
      message: 'Allow precise location when your phone asks.',
    },
    searching: {
      title: 'Finding your position',
      message: 'This can take up to 30 seconds.',
    },
    timedOut: {
      title: 'No position after 30 seconds',
      message: 'Step outside, then retry.',
    },
    unavailable: {
      title: 'Your position isn’t available',
      message: 'Your phone couldn’t read it just now. Retry in a moment.',
    },
  },

  access: {
    denied: {
      title: 'Allow location access',
      message:
        'Cratelane needs your position to pin this door, so drivers can find it.',
      steps: APP_SETTINGS_STEPS,
    },
    approximate: {
      title: 'Turn on precise location',
      message:
        'Your phone shares only a rough area, which isn’t enough to pin a door.',
      steps: APP_SETTINGS_STEPS,
    },
    serviceDisabled: {
      title: 'Turn on location',
      message: 'Location is switched off for every app on this phone.',
      steps: {
        ios: [
          ['Go to', 'Privacy & Security'],
          ['Turn on', 'Location Services'],
          ['Come back to', 'Cratelane'],
        ],
        android: [
          ['Open settings and turn on', 'Use location'],
          ['Come back to', 'Cratelane'],
        ],
      },
    },
  },

  move: {
    title: 'Move the saved location?',
    message: distance =>
      `The new spot is ${distance} from the saved one. Drivers will be sent there from now on.`,
    confirm: 'Move location',
  },

  outcome: {
    stored: 'Location saved',
    pendingTitle: 'Location kept on your phone',
    pendingMessage: 'It’s sent once you’re connected.',
    notQueuedTitle: 'Couldn’t keep this location',
    notQueuedMessage: 'Free some space on your phone and try again.',
  },

  rejected: {
    title: buyerName => `Location not saved for ${buyerName}`,
    reasonsByCode: {
      not_found: 'This buyer was deleted.',
      location_superseded: 'A newer one was saved first.',
      forbidden: 'You no longer have access to change locations.',
    },
    otherReason: 'The server didn’t accept it. Capture it again.',
    remaining: count => `${formatCount(count, 'more location')} not saved.`,
    dismiss: 'Dismiss',
  },

  coordinates: {
    title: 'Enter coordinates',
    subtitle: 'Paste them from a map, or type them',
    link: 'Map link or coordinates',
    linkPlaceholder: 'Paste here',
    linkWithoutCoordinates:
      'No coordinates in this text. Open it in your map app, press and hold the spot, and copy the numbers.',
    lat: 'Latitude',
    lng: 'Longitude',
    latPlaceholder: 'e.g. 37.7749',
    lngPlaceholder: 'e.g. -122.4194',
    outOfRange: limit => `Enter a number from -${limit} to ${limit}`,
    bothZero: '0, 0 isn’t a real location',
  },
};
