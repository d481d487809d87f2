CREATE TABLE notification_settings (
  user_id CHAR(36) NOT NULL,
  kind VARCHAR(32) NOT NULL,
  is_push_enabled BOOLEAN NOT NULL,
  PRIMARY KEY (user_id, kind),
  CONSTRAINT notification_settings_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
