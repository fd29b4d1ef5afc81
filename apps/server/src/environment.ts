import { envSchema } from 'env-schema';
import { Type, type Static } from 'typebox';

const EnvironmentSchema = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ default: 3000, minimum: 0, maximum: 65_535 }),
  PUBLIC_URL: Type.Optional(Type.String({ pattern: '^https?://' })),
  TILES_PATH: Type.Optional(Type.String()),
  GLYPH_DIRECTORY: Type.Optional(Type.String()),
  LOG_LEVEL: Type.Enum(['silent', 'error', 'warn', 'info'], { default: 'info' }),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  // 17,000 students behind one address who poll 3 endpoints every 30 s send 102,000 a minute.
  RATE_LIMIT_PER_MINUTE: Type.Integer({ default: 200_000, minimum: 1 }),
  /** How often the server checks PostgreSQL for changed content. */
  DATABASE_POLL_INTERVAL_MS: Type.Integer({ default: 5000, minimum: 10, maximum: 30_000 }),
});

export type Environment = Static<typeof EnvironmentSchema>;

/** Applies the defaults, and throws an error that names each missing or invalid variable. */
export function parseEnvironment(variables: Record<string, unknown>): Environment {
  return envSchema<Environment>({ schema: EnvironmentSchema, data: variables, env: false });
}
