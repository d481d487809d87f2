import { Type, type Static } from 'typebox';
import { commonVariables, DatabaseUrl, Port } from '../src/config.js';

export const DevConfig = Type.Object({
  ...commonVariables,
  LOG_LEVEL: Type.With(commonVariables.LOG_LEVEL, { default: 'warn' }),
  DATABASE_URL: Type.With(DatabaseUrl, { default: 'mysql://root@127.0.0.1:3306/liwan_dev' }),
  HMAC_SECRET: Type.String({ default: 'development-only-secret-never-for-production' }),
  SIMULATOR_PORT: Port(3001),
});
export type DevConfig = Static<typeof DevConfig>;
