CREATE TABLE fines (
  id CHAR(36) NOT NULL PRIMARY KEY,
  number VARCHAR(64) NOT NULL,
  emirate ENUM(
    'dubai', 'abu_dhabi', 'sharjah', 'ajman', 'umm_al_quwain', 'ras_al_khaimah', 'fujairah'
  ) NOT NULL,
  plate VARCHAR(8) NOT NULL,
  amount_fils INT NOT NULL,
  status ENUM('open', 'paid') NOT NULL,
  date DATE NOT NULL,
  due_date DATE NOT NULL,
  offence_ar VARCHAR(200) NOT NULL,
  offence_en VARCHAR(200) NOT NULL,
  location_ar VARCHAR(200) NOT NULL,
  location_en VARCHAR(200) NOT NULL,
  version INT NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  KEY fines_plate (emirate, plate, status),
  KEY fines_updated_at (updated_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
