export const drivingErrors = {};
