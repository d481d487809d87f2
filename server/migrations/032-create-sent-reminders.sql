CREATE TABLE sent_reminders (
  user_id CHAR(36) NOT NULL,
  record_id CHAR(36) NOT NULL,
  due_date DATE NOT NULL,
  threshold_days SMALLINT NOT NULL,
  PRIMARY KEY (user_id, record_id, due_date, threshold_days),
  CONSTRAINT sent_reminders_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
