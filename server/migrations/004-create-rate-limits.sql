CREATE TABLE rate_limits (
  key_hash BINARY(32) NOT NULL PRIMARY KEY,
  request_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY rate_limits_expires_at (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
