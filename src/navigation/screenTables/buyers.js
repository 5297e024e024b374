export const buyersScreens = [];
