export const components = {
  clearSearch: 'Clear search',
  exitSelection: 'Cancel selection',
  hidePassword: 'Hide password',
  loading: 'Loading',
  optional: '(optional)',
  showPassword: 'Show password',
  stepper: {
    add: name => `Add ${name}`,
    decrease: name => `Decrease ${name}`,
    increase: name => `Increase ${name}`,
    quantity: name => `Quantity of ${name}`,
    remove: name => `Remove ${name}`,
  },
};
