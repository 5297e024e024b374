// Users are not cached: only admins see them, and only online.

export const userListQuery = {
  readServer: ({api}, params) => api.users.listUsers(params),
};

export const userQuery = {
  readServer: ({api}, {userId}) => api.users.getUser(userId),
};
