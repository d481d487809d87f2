export const placesErrors = {
  building_code_invalid: 'A building code has 10 digits, in two groups of five',
  building_code_not_found: 'No building has this code. Check it on the plate at the entrance.',
  journey_endpoints_identical: 'The start and the destination are the same. Change one of them.',
  journey_outside_city: 'Journeys start and end in the city. Choose a station, area or address.',
};
