CREATE TABLE doses (
  child_id CHAR(36) NOT NULL,
  id CHAR(36) NOT NULL,
  vaccine_ar VARCHAR(200) NOT NULL,
  vaccine_en VARCHAR(200) NOT NULL,
  protects_against_ar VARCHAR(200) NOT NULL,
  protects_against_en VARCHAR(200) NOT NULL,
  age_months SMALLINT NOT NULL,
  due_date DATE NOT NULL,
  given_date DATE NULL,
  PRIMARY KEY (child_id, id),
  CONSTRAINT doses_child FOREIGN KEY (child_id) REFERENCES children (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
