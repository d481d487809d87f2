export const drivingErrors = {
  driving_licence_invalid: 'A driving licence number has digits only',
  traffic_file_invalid: 'A traffic file number has digits only',
  plate_not_found: 'No vehicle has this plate. Check the emirate, code and number.',
  vehicle_not_found:
    "This plate and traffic file number don't match. Check both on your registration card.",
  vehicle_already_added: 'You have already added this vehicle',
  vehicle_not_renewable: "This registration can't be renewed right now.",
  zone_invalid: 'A zone code is 3 digits, then 1 or 2 letters',
  zone_not_found: 'There is no such zone. Check the code on the parking sign.',
  parking_duration_invalid: 'This zone no longer offers that duration. Choose another.',
  parking_free: 'Parking is free at this time, so there is nothing to pay.',
  trade_activity_not_found: 'This activity is no longer offered. Choose another.',
  arabic_name_invalid: 'Write this name in Arabic letters, without symbols',
  english_name_invalid: 'Write this name in English letters, without symbols',
};
