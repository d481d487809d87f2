CREATE TABLE photos (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  content MEDIUMBLOB NOT NULL,
  is_attached BOOLEAN NOT NULL,
  uploaded_at DATETIME(3) NOT NULL,
  KEY photos_unattached (is_attached, uploaded_at),
  CONSTRAINT photos_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
