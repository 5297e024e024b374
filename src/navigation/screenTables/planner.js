export const plannerScreens = [];
