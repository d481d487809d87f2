CREATE TABLE vehicles (
  user_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  agency_reference VARCHAR(64) NOT NULL,
  emirate ENUM(
    'dubai', 'abu_dhabi', 'sharjah', 'ajman', 'umm_al_quwain', 'ras_al_khaimah', 'fujairah'
  ) NOT NULL,
  plate VARCHAR(8) NOT NULL,
  model_ar VARCHAR(200) NOT NULL,
  model_en VARCHAR(200) NOT NULL,
  model_year SMALLINT NOT NULL,
  expiry DATE NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE KEY vehicles_plate (emirate, plate, user_id),
  KEY vehicles_agency_reference (agency_reference),
  CONSTRAINT vehicles_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
