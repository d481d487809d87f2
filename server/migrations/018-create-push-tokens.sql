CREATE TABLE push_tokens (
  token CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NULL,
  session_id CHAR(36) NULL,
  language ENUM('ar', 'en') NOT NULL,
  has_accident_alerts BOOLEAN NOT NULL DEFAULT FALSE,
  expires_at DATETIME(3) NOT NULL,
  KEY push_tokens_has_accident_alerts (has_accident_alerts),
  KEY push_tokens_expires_at (expires_at),
  CONSTRAINT push_tokens_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  CONSTRAINT push_tokens_session FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
