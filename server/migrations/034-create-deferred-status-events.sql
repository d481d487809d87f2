CREATE TABLE deferred_status_events (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  type VARCHAR(64) NOT NULL,
  number VARCHAR(64) NOT NULL,
  payload_json TEXT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY deferred_status_events_record (type, number),
  KEY deferred_status_events_expires_at (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
