export const recordsErrors = {};
