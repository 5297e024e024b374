export const accountsScreens = [];
