CREATE TABLE users (
  id CHAR(36) NOT NULL PRIMARY KEY,
  full_name VARCHAR(100) NULL,
  email VARCHAR(254) NULL,
  mobile VARCHAR(20) NULL,
  language ENUM('ar', 'en') NOT NULL,
  national_id_hash BINARY(32) NULL,
  subject_id VARCHAR(64) NULL,
  is_national BOOLEAN NOT NULL DEFAULT FALSE,
  last_active_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY users_email (email),
  UNIQUE KEY users_mobile (mobile),
  UNIQUE KEY users_national_id_hash (national_id_hash),
  KEY users_subject_id (subject_id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
