CREATE TABLE payment_items (
  payment_id CHAR(36) NOT NULL,
  item_index INT NOT NULL,
  kind ENUM('bill', 'fine', 'topup', 'donation', 'parking', 'renewal', 'trade_name') NOT NULL,
  agency VARCHAR(32) NOT NULL,
  amount_fils INT NOT NULL,
  is_partial BOOLEAN NOT NULL,
  ref_id VARCHAR(64) NOT NULL,
  agency_reference VARCHAR(64) NOT NULL,
  subject VARCHAR(200) NULL,
  balance_fils INT NULL,
  confirmation_number VARCHAR(64) NULL,
  expiry_date DATE NULL,
  ends_at DATETIME(3) NULL,
  PRIMARY KEY (payment_id, item_index),
  CONSTRAINT payment_items_payment FOREIGN KEY (payment_id) REFERENCES payments (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
