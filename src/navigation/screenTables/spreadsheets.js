export const spreadsheetsScreens = [];
