CREATE TABLE sessions (
  token_hash BINARY(32) NOT NULL PRIMARY KEY,
  id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  device_name VARCHAR(100) NULL,
  created_at DATETIME(3) NOT NULL,
  last_used_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  UNIQUE KEY sessions_id (id),
  KEY sessions_expires_at (expires_at),
  CONSTRAINT sessions_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
