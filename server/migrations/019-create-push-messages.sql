CREATE TABLE push_messages (
  token CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  session_id CHAR(36) NULL,
  kind ENUM(
    'payment', 'bill', 'fine', 'flight', 'accident', 'ticket', 'maintenance', 'trade_name',
    'visa_application', 'deadline', 'security'
  ) NOT NULL,
  record_id VARCHAR(100) NULL,
  title VARCHAR(200) NOT NULL,
  body VARCHAR(500) NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (token, id),
  KEY push_messages_expires_at (expires_at),
  CONSTRAINT push_messages_token FOREIGN KEY (token) REFERENCES push_tokens (token) ON DELETE CASCADE,
  CONSTRAINT push_messages_session FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
