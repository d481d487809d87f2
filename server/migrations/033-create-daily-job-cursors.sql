CREATE TABLE daily_job_cursors (
  job_name VARCHAR(64) NOT NULL PRIMARY KEY,
  date DATE NOT NULL,
  -- NULL once the job has processed every user on this date.
  last_user_id VARCHAR(36) NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
