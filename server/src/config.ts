import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  CONTACT_EMAIL: z.email(),
  FILE_DIRECTORY: z.string().min(1),
  TLS_CERT_FILE: z.string().min(1).optional(),
  TLS_KEY_FILE: z.string().min(1).optional(),
  TRUST_PROXY: z.string().min(1).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  APP_LINK_URL: z.string().default('twinporch://'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ATTEMPTS_PER_ACCOUNT: z.coerce.number().int().positive().default(10),
  ATTEMPTS_PER_ADDRESS: z.coerce.number().int().positive().default(50),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
});

const productionSchema = environmentSchema
  .refine(isTlsRequired, { path: ['PUBLIC_URL'], message: 'must be an https address' })
  .refine((config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    path: ['TLS_KEY_FILE'],
    message: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  })
  .refine((config) => config.TLS_CERT_FILE ?? config.TRUST_PROXY, {
    message:
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY for a proxy that terminates TLS',
  });

export type Config = z.infer<typeof environmentSchema>;
type Environment = Record<string, string | undefined>;

export function isTlsRequired({ PUBLIC_URL }: { PUBLIC_URL: string }): boolean {
  return PUBLIC_URL.startsWith('https://');
}

export function parseConfig(environment: Environment, schema = environmentSchema): Config {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function parseProductionConfig(environment: Environment): Config {
  return parseConfig(environment, productionSchema);
}
