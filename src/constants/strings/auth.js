import {formatCount} from './formatCount';

function formatWait(durationS) {
  return durationS < 60
    ? formatCount(durationS, 'second')
    : formatCount(Math.ceil(durationS / 60), 'minute');
}

export const auth = {
  signIn: {
    tagline: 'From order to doorstep',
    title: 'Sign in',
    subtitle: 'Use the account your company gave you.',
    username: 'Username',
    usernameRequired: 'Enter your username',
    password: 'Password',
    passwordRequired: 'Enter your password',
    submit: 'Sign in',
    help: 'Forgot it? Ask your administrator',
    sessionEnded: 'You were signed out. Sign in again.',
  },

  errors: {
    invalidCredentials: 'Invalid credentials',
    accountDisabled: 'Account disabled, contact your administrator',
    temporaryPasswordExpired:
      'Your temporary password has expired. Ask your administrator for a new one.',
    throttled: durationS =>
      `Too many attempts. Wait ${formatWait(durationS)}, then try again.`,
  },

  newPassword: {
    label: 'New password',
    lengthRule: minLength => `${minLength} or more characters`,
    enteredCount: count => `${count} entered`,
    usernameRule: 'Different from your username',
    ruleState: (rule, isMet) => `${rule}: ${isMet ? 'yes' : 'not yet'}`,
    tipTitle: 'Three or four words work well',
    tipMessage:
      'Pick unrelated ones. Spaces are fine, and you need no digits or symbols.',
    tooShort: minLength => `Use ${minLength} or more characters`,
    matchesUsername: 'Your password can’t be your username',
    tooCommon: 'This one is too easy to guess. Try a few unrelated words.',
  },

  choosePassword: {
    title: 'Choose a password',
    message: name =>
      `Welcome, ${name}.\nReplace your temporary password with one that only you know.`,
    submit: 'Save and continue',
    matchesTemporary: 'Choose one that isn’t your temporary password',
    alreadySaved:
      'Your earlier try was saved after all. Enter that password to continue.',
  },

  changePassword: {
    title: 'Change password',
    current: 'Current password',
    currentRequired: 'Enter your current password',
    currentIncorrect: 'That isn’t your current password',
    note: 'This signs you out on every other phone.',
    submit: 'Save password',
    saved: 'Password changed',
  },
};
