export const submissionsErrors = {};
