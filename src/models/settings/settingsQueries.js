export const setupProgressQuery = {
  readServer: ({api}) => api.settings.getSetupProgress(),
};

/** Every page of users carries the counts, so one row is enough. */
export const userCountsQuery = {
  readServer: ({api}) => api.users.listUsers({limit: 1}),
};
