CREATE TABLE public_data_versions (
  path VARCHAR(100) NOT NULL PRIMARY KEY,
  version INT NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
