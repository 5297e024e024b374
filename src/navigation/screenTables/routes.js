export const routesScreens = [];
