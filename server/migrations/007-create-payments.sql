CREATE TABLE payments (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NULL,
  status ENUM('pending', 'succeeded', 'failed', 'refunded') NOT NULL,
  total_fils BIGINT NOT NULL,
  failure_code ENUM(
    'card_declined', 'card_expired', 'insufficient_funds', 'item_already_paid', 'amount_changed',
    'item_unavailable', 'agency_rejected', 'not_processed'
  ) NULL,
  receipt_number VARCHAR(20) NULL,
  processor_ref VARCHAR(64) NULL,
  card_brand VARCHAR(30) NULL,
  card_last4 CHAR(4) NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY payments_receipt_number (receipt_number),
  KEY payments_history (user_id, created_at),
  KEY payments_status (status, created_at),
  CONSTRAINT payments_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
