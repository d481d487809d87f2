export const pushErrors = { flight_not_found: 'This flight is no longer on the board.' };
