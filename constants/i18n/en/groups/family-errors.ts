export const familyErrors = {};
