CREATE TABLE trade_name_reservations (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  name_ar VARCHAR(80) NOT NULL,
  name_en VARCHAR(80) NOT NULL,
  activity_code VARCHAR(64) NOT NULL,
  activity_name_ar VARCHAR(200) NOT NULL,
  activity_name_en VARCHAR(200) NOT NULL,
  status ENUM('pending', 'reserved', 'rejected') NOT NULL,
  number VARCHAR(64) NULL,
  expiry DATE NULL,
  reason_ar VARCHAR(200) NULL,
  reason_en VARCHAR(200) NULL,
  created_at DATETIME(3) NOT NULL,
  KEY trade_name_reservations_list (user_id, created_at),
  KEY trade_name_reservations_number (number),
  CONSTRAINT trade_name_reservations_quote FOREIGN KEY (id) REFERENCES quotes (id) ON DELETE CASCADE,
  CONSTRAINT trade_name_reservations_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
