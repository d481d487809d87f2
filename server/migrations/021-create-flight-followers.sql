CREATE TABLE flight_followers (
  flight_number VARCHAR(8) NOT NULL,
  scheduled DATETIME(3) NOT NULL,
  token CHAR(36) NOT NULL,
  last_state VARCHAR(50) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (flight_number, scheduled, token),
  KEY flight_followers_expires_at (expires_at),
  CONSTRAINT flight_followers_token FOREIGN KEY (token) REFERENCES push_tokens (token) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
