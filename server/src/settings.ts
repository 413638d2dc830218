import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

export const isLoopbackHost = (hostname: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

const isSecurePublicUrl = (address: string): boolean => {
  const {protocol, hostname} = new URL(address);
  return protocol === 'https:' || isLoopbackHost(hostname);
};

/** An empty hostname selects a Unix socket. */
const isDatabaseTlsDecided = (address: string): boolean => {
  const {hostname, searchParams} = new URL(address);
  return (
    hostname === '' || isLoopbackHost(hostname) || searchParams.has('sslmode')
  );
};

const isStrongSecret = (secret: string): boolean =>
  secret.length >= MIN_SECRET_LENGTH &&
  new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS;

const createUrlSchema = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({
    protocol,
    abort: true,
    error: `must be set to a URL such as ${example}`,
  });

const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(
    /^postgres(ql)?$/,
    'postgres://localhost/chalkspot',
  ).refine(
    isDatabaseTlsDecided,
    'must name an sslmode, such as ?sslmode=verify-full, unless its host is loopback',
  ),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com')
    .refine(isSecurePublicUrl, 'must use https unless its host is loopback')
    .transform(address => address.replace(/\/$/, '')),
  SMTP_URL: createUrlSchema(
    /^smtps?$/,
    'smtps://user:password@mail.example.com',
  ),
  MAIL_FROM: z
    .string('must be set')
    .regex(/\S@\S/, 'must contain an e-mail address'),
  ENTRY_CODE_SECRET: z
    .string('must be set')
    .refine(
      isStrongSecret,
      `must be at least ${MIN_SECRET_LENGTH} random characters; try: openssl rand -hex 32`,
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(200).default(16),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Validates `environment`. The error names each invalid setting, never its value. */
export const parseSettings = (
  environment: Record<string, string | undefined>,
): Settings => {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({path, message}) => `${path.join('.')}: ${message}`,
    );
    throw new Error(problems.join('\n'));
  }
  return result.data;
};
