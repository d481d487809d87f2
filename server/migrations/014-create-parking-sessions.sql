CREATE TABLE parking_sessions (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  emirate ENUM(
    'dubai', 'abu_dhabi', 'sharjah', 'ajman', 'umm_al_quwain', 'ras_al_khaimah', 'fujairah'
  ) NOT NULL,
  plate VARCHAR(8) NOT NULL,
  zone VARCHAR(5) NOT NULL,
  minutes INT NOT NULL,
  ends_at DATETIME(3) NULL,
  KEY parking_sessions_active (user_id, ends_at),
  CONSTRAINT parking_sessions_quote FOREIGN KEY (id) REFERENCES quotes (id) ON DELETE CASCADE,
  CONSTRAINT parking_sessions_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
