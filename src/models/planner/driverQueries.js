export const driverListQuery = {
  readServer: ({api}) => api.planning.listDrivers(),
};
