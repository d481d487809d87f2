import { afterEach, expect, it, vi } from 'vitest';
import { prepareDatabase } from '../dev/databases.js';
import { DevConfig } from '../dev/config.js';
import { loadConfig, ProductionConfig } from '../src/config.js';

afterEach(() => vi.unstubAllEnvs());

it.each(['DATABASE_URL', 'GATEWAY_URL', 'GATEWAY_API_KEY', 'SMTP_URL', 'MAIL_FROM', 'HMAC_SECRET'])(
  'names %s when it is empty in production',
  (variableName) => {
    vi.stubEnv(variableName, '');

    expect(() => loadConfig(ProductionConfig)).toThrow(variableName);
  },
);

it('names DATABASE_URL and its file when MySQL refuses the login', async () => {
  const url = new URL(loadConfig(DevConfig).DATABASE_URL);
  url.username = 'liwan_unknown_user';

  await expect(prepareDatabase(url.href)).rejects.toThrow('set DATABASE_URL in server/.env');
});
