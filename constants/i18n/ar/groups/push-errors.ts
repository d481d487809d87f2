export const pushErrors = { flight_not_found: 'لم تعد هذه الرحلة على لوحة الرحلات.' };
