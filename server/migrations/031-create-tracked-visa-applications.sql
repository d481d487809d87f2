CREATE TABLE tracked_visa_applications (
  user_id CHAR(36) NOT NULL,
  number VARCHAR(64) NOT NULL,
  tracked_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, number),
  KEY tracked_visa_applications_number (number),
  CONSTRAINT tracked_visa_applications_user FOREIGN KEY (user_id) REFERENCES users (id)
    ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
