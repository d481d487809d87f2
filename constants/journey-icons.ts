export const TRAVEL_MODE_ICONS = {
  walk: 'directions-walk',
  metro: 'directions-subway',
  taxi: 'local-taxi',
} as const;

export const ENDPOINT_ICONS = {
  current_location: 'my-location',
  station: 'directions-subway',
  area: 'place',
  address: 'apartment',
} as const;
