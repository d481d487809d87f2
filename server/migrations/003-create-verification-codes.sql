CREATE TABLE verification_codes (
  key_hash BINARY(32) NOT NULL PRIMARY KEY,
  request_id CHAR(36) NULL,
  purpose VARCHAR(20) NOT NULL,
  identifier VARCHAR(254) NULL,
  user_id CHAR(36) NULL,
  language ENUM('ar', 'en') NOT NULL,
  code_hash BINARY(32) NULL,
  sent_at DATETIME(3) NOT NULL,
  failed_attempt_count INT NOT NULL DEFAULT 0,
  last_failed_at DATETIME(3) NULL,
  KEY verification_codes_request_id (request_id),
  KEY verification_codes_identifier (identifier),
  KEY verification_codes_user_id (user_id),
  KEY verification_codes_sent_at (sent_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
