export const payablesErrors = {};
