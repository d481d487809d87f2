export const DRIVING_ERROR_CODES = {
  driving_licence_invalid: 422,
  traffic_file_invalid: 422,
  plate_not_found: 422,
  vehicle_not_found: 422,
  vehicle_already_added: 409,
  vehicle_not_renewable: 409,

  zone_invalid: 422,
  zone_not_found: 422,
  parking_duration_invalid: 422,
  parking_free: 422,

  trade_activity_not_found: 422,
  arabic_name_invalid: 422,
  english_name_invalid: 422,
} as const;
