export const PLACES_ERROR_CODES = {
  building_code_invalid: 422,
  building_code_not_found: 422,
  journey_endpoints_identical: 422,
  journey_outside_city: 422,
} as const;
