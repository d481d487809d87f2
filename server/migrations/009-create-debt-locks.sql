CREATE TABLE debt_locks (
  debt_key_hash BINARY(32) NOT NULL PRIMARY KEY,
  payment_id CHAR(36) NOT NULL,
  CONSTRAINT debt_locks_payment FOREIGN KEY (payment_id) REFERENCES payments (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
