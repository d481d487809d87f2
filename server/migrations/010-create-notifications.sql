CREATE TABLE notifications (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  kind ENUM(
    'payment', 'bill', 'fine', 'flight', 'accident', 'ticket', 'maintenance', 'trade_name',
    'visa_application', 'deadline', 'security'
  ) NOT NULL,
  record_id VARCHAR(100) NULL,
  title_ar VARCHAR(200) NOT NULL,
  title_en VARCHAR(200) NOT NULL,
  body_ar VARCHAR(500) NOT NULL,
  body_en VARCHAR(500) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  read_at DATETIME(3) NULL,
  KEY notifications_inbox (user_id, created_at),
  KEY notifications_unread (user_id, read_at),
  KEY notifications_created_at (created_at),
  CONSTRAINT notifications_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
