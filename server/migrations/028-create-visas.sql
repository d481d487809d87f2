CREATE TABLE visas (
  user_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  number VARCHAR(64) NOT NULL,
  holder_name_ar VARCHAR(200) NOT NULL,
  holder_name_en VARCHAR(200) NOT NULL,
  relation ENUM('self', 'dependant') NOT NULL,
  type ENUM('residency', 'entry_permit') NOT NULL,
  status ENUM('active', 'expired', 'cancelled') NOT NULL,
  expiry DATE NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, id),
  CONSTRAINT visas_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
