CREATE TABLE gateway_event_cursor (
  id INT NOT NULL PRIMARY KEY,
  last_cursor VARCHAR(200) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
