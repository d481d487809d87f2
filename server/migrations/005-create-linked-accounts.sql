CREATE TABLE linked_accounts (
  user_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  provider ENUM(
    'electricity_water', 'telecom_a', 'telecom_b', 'municipality', 'federal_utility',
    'toll', 'fare_card', 'customs'
  ) NOT NULL,
  account_number VARCHAR(40) NOT NULL,
  nickname VARCHAR(40) NOT NULL,
  allows_partial BOOLEAN NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE KEY linked_accounts_account (provider, account_number, user_id),
  CONSTRAINT linked_accounts_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
