import {formatCount} from './formatCount';

export const users = {
  directory: {
    title: 'Users',
    search: 'Search name or username',
    activeFilter: 'Active',
    disabledFilter: 'Disabled',
    add: 'Add user',
    noDisabledTitle: 'No disabled users',
    noDisabledMessage:
      'When someone leaves, turn off Active on their account. They then show here.',
  },

  status: {
    signedInToday: time => `Signed in today, ${time}`,
    signedInYesterday: 'Signed in yesterday',
    signedInOn: day => `Signed in ${day}`,
    neverSignedIn: 'Not signed in yet',
    temporaryPassword: 'Temporary password',
    disabled: 'Disabled',
    custom: 'Custom',
    noAccess: 'No access',
  },

  roles: {admin: 'Admin', user: 'User'},
  presets: {sales: 'Sales', driver: 'Driver', coordinator: 'Coordinator'},

  form: {
    newTitle: 'New user',
    editTitle: 'Edit user',
    ownTitle: 'Your account',
    displayName: 'Display name',
    displayNameRequired: 'Enter a name',
    username: 'Username',
    usernameRequired: 'Enter a username',
    usernameInUse: 'Already in use',
    email: 'Email',
    emailHint: 'Temporary passwords are sent here.',
    emailInvalid: 'Enter an address like name@example.com',
    role: 'Role',
    active: 'Active',
    canSignIn: 'Can sign in',
    cannotSignIn: 'Can’t sign in',
    create: 'Create user',
    save: 'Save user',
    saved: 'User saved',
    lastAdmin:
      'Your team needs one active admin. Make someone else an admin first.',
  },

  permissions: {
    title: 'Permissions',
    presets: 'Presets',
    grantedCount: (count, total) => `${count} of ${total} on`,
    adminNote: 'Admins can use every feature.',
    noneTitle: 'No permissions are on',
    noneMessage:
      'They won’t see any orders, routes, buyers or products. Choose a preset or turn on what they need.',
    adminOnly: 'Comes with the Admin role',
    labels: {
      'orders.view': 'View orders',
      'orders.edit': 'Create and edit orders',
      'orders.archive': 'Archive orders',
      'routes.view': 'View routes',
      'routes.plan': 'Plan routes',
      'buyers.view': 'View buyers',
      'buyers.edit': 'Edit buyers and locations',
      'buyers.delete': 'Delete buyers',
      'products.view': 'View products',
      'products.edit': 'Create and edit products',
      'products.delete': 'Delete products',
      'users.manage': 'Manage users',
    },
  },

  openRoutes: {
    title: count => `${formatCount(count, 'open route')} will need a driver`,
    route: (date, stopCount) => `${date} · ${formatCount(stopCount, 'stop')}`,
  },

  saveWarnings: {
    disableSelf: {
      title: 'Disable your own account?',
      message:
        'You’ll be signed out, and only another admin can let you back in.',
      confirmLabel: 'Disable my account',
    },
    demoteSelf: {
      title: 'Give up your admin role?',
      message:
        'You’ll keep only the permissions that are on. Only another admin can undo this.',
      confirmLabel: 'Give up the role',
    },
    disableDriver: {
      title: 'Disable this driver?',
      message: 'They are signed out at once.',
      confirmLabel: 'Disable user',
    },
    revokeRoutes: {
      title: 'Take Routes from this driver?',
      message: 'They can’t drive without View routes.',
      confirmLabel: 'Save anyway',
    },
  },

  resetPassword: {
    action: 'Reset password',
    title: 'Reset this password?',
    unsavedEmail:
      'The email you typed isn’t saved yet. Save first to send the password there.',
    message: (name, email) =>
      `${name} is signed out everywhere and gets a temporary password${email ? ` at ${email}` : ', which you pass on'}.`,
  },

  revokeSessions: {
    action: 'Sign out everywhere',
    title: 'Sign out everywhere?',
    message: name =>
      `${name} is signed out on every phone. The password stays the same.`,
    ownMessage: 'You’ll be signed out on every phone, this one too.',
    done: name => `${name} was signed out everywhere`,
  },

  deletion: {
    action: 'Delete user',
    title: 'Delete this user?',
    message: name =>
      `${name} loses access at once. Someone named on orders, routes or locations is disabled instead.`,
    ownMessage:
      'This is your own account. You’ll be signed out and can’t sign in again.',
    deleted: {title: 'User deleted'},
    disabled: {
      title: 'User disabled instead',
      message: 'Their name stays on past orders, routes and locations.',
    },
  },

  credential: {
    title: 'Temporary password',
    forUsername: 'For the username',
    expiry: time => `Expires ${time}`,
    shownOnce: 'You won’t see this password again.',
    share: 'Share',
    shareFailed: 'Couldn’t open sharing. Read the password aloud instead.',
    sharedText: ({username, password, expiry}) =>
      `Sign in to Cratelane\nUsername: ${username}\nTemporary password: ${password}\n${expiry}`,
    notMailedTitle: 'Not sent by email',
    notMailedMessages: {
      no_address:
        'This account has no email address. Share the password or read it aloud.',
      no_smtp:
        'Your server isn’t set up to send email. Share the password or read it aloud.',
      send_failed:
        'The email couldn’t be sent. Share the password or read it aloud.',
    },
    mailedTitle: 'Sent by email',
    mailedMessage: email => `The username and password went to ${email}.`,
    unknownTitle: 'The user was already created',
    unknownMessage:
      'Your earlier try went through, but its password can’t be shown again. Issue a new one unless it arrived by email.',
    reissue: 'Issue a new password',
  },
};
