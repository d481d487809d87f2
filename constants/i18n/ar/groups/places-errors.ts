export const placesErrors = {};
