INSERT INTO gateway_event_cursor (id, last_cursor) VALUES (1, '');
