export const pushErrors = {};
