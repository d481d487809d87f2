CREATE TABLE places (
  type ENUM(
    'fuel_station', 'testing_centre', 'atm', 'mosque', 'pharmacy', 'police_station',
    'health_facility'
  ) NOT NULL,
  id VARCHAR(64) NOT NULL,
  name_ar VARCHAR(120) NOT NULL,
  name_en VARCHAR(120) NOT NULL,
  area_ar VARCHAR(120) NOT NULL,
  area_en VARCHAR(120) NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  open24h BOOLEAN NOT NULL,
  phone VARCHAR(20) NULL,
  list_checksum CHAR(64) NOT NULL COMMENT 'Of the gateway list; equal in all rows of one type',
  PRIMARY KEY (type, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
