import { join } from 'node:path';
import { Ajv } from 'ajv';
import { envSchema } from 'env-schema';
import { Type, type Static, type TObject } from 'typebox';

export const Port = (defaultPort?: number): Type.TInteger =>
  Type.Integer({ minimum: 0, maximum: 65_535, default: defaultPort });

/** Variables that have the same default in production and development. */
export const commonVariables = {
  HOST: Type.String({ default: '0.0.0.0' }),
  PORT: Port(3000),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], { default: 'info' }),
  GATEWAY_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 10_000 }),
  JOB_INTERVAL_MS: Type.Integer({ minimum: 1, default: 2000 }),
  MAX_CONCURRENT_REQUESTS: Type.Integer({ minimum: 2, default: 2000 }),
  METRICS_PORT: Type.Optional(Port()),
  MINIMUM_APP_VERSION: Type.String({ pattern: '^\\d+\\.\\d+\\.\\d+$', default: '1.0.0' }),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: Type.Optional(Type.String()),
};

const AppConfig = Type.Object({
  ...commonVariables,
  HMAC_SECRET: Type.String({ minLength: 32 }),
  CODES_PER_IP_PER_HOUR: Type.Optional(Type.Integer({ minimum: 1 })),
  MAX_EVENT_LOOP_DELAY_MS: Type.Optional(Type.Integer({ minimum: 0 })),
});
export type AppConfig = Static<typeof AppConfig>;

export const DatabaseUrl = Type.String({ pattern: '^mysql://.+/[^/]+$' });

export const ProductionConfig = Type.Object({
  ...AppConfig.properties,
  // The default is high because carrier NAT puts many users behind one address.
  CODES_PER_IP_PER_HOUR: Type.Integer({ minimum: 1, default: 1000 }),
  MAX_EVENT_LOOP_DELAY_MS: Type.Integer({ minimum: 0, default: 1000 }),
  DATABASE_URL: DatabaseUrl,
  DATABASE_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 5000 }),
  GATEWAY_URL: Type.String({ pattern: '^https?://' }),
  GATEWAY_API_KEY: Type.String({ minLength: 1 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ minLength: 3 }),
});

/** Reads the environment and server/.env. The thrown error names every invalid variable. */
export function loadConfig<Schema extends TObject>(schema: Schema): Static<Schema> {
  return envSchema<Static<Schema>>({
    schema,
    dotenv: { path: join(import.meta.dirname, '../.env') },
    ajv: new Ajv({
      allErrors: true,
      coerceTypes: true,
      useDefaults: true,
      removeAdditional: 'all',
    }),
  });
}
