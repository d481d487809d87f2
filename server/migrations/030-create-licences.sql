CREATE TABLE licences (
  user_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  number VARCHAR(64) NOT NULL,
  trade_name_ar VARCHAR(200) NOT NULL,
  trade_name_en VARCHAR(200) NOT NULL,
  status ENUM('active', 'expired', 'suspended') NOT NULL,
  expiry DATE NOT NULL,
  renewal_blocker ENUM('not_due', 'suspended', 'lease_expired') NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, id),
  KEY licences_number (number),
  CONSTRAINT licences_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
