CREATE TABLE tenancy_contracts (
  user_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  number VARCHAR(64) NOT NULL,
  property_ar VARCHAR(200) NOT NULL,
  property_en VARCHAR(200) NOT NULL,
  annual_rent_fils INT NOT NULL,
  status ENUM('active', 'expired', 'pending') NOT NULL,
  start_date DATE NOT NULL,
  end_date DATE NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, id),
  CONSTRAINT tenancy_contracts_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
