CREATE TABLE quotes (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  kind ENUM('parking', 'renewal', 'trade_name') NOT NULL,
  agency VARCHAR(32) NOT NULL,
  agency_reference VARCHAR(64) NOT NULL,
  debt_reference VARCHAR(200) NOT NULL,
  subject VARCHAR(200) NOT NULL,
  amount_fils INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  is_paid BOOLEAN NOT NULL,
  KEY quotes_expiry (is_paid, kind, expires_at),
  CONSTRAINT quotes_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
