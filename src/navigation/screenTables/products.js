export const productsScreens = [];
