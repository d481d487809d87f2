CREATE TABLE bills (
  id CHAR(36) NOT NULL PRIMARY KEY,
  provider ENUM(
    'electricity_water', 'telecom_a', 'telecom_b', 'municipality', 'federal_utility',
    'toll', 'fare_card', 'customs'
  ) NOT NULL,
  account_number VARCHAR(40) NOT NULL,
  agency_reference VARCHAR(64) NOT NULL,
  amount_billed_fils INT NOT NULL,
  amount_due_fils INT NOT NULL,
  min_partial_fils INT NULL,
  due_date DATE NOT NULL,
  paid_at DATETIME(3) NULL,
  version INT NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  KEY bills_account (provider, account_number)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
