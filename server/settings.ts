import { z } from 'zod';

const optional = z.string().optional();

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().default('mailrx.db'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    TLS_CERT_FILE: optional,
    TLS_KEY_FILE: optional,
    TLS_PROXY: optional,
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'must be an smtp:// or smtps:// URL',
      })
      .optional(),
    MAIL_FROM: optional,
    CARD_KEY: z
      .string()
      .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits')
      .optional(),
    PUSH_GATEWAY_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be an http:// or https:// URL',
      })
      .optional(),
    PUSH_GATEWAY_TOKEN: optional,
    MAILING_ADDRESS: optional,
    PLAN_INFO_URL: z
      .url({ protocol: /^https$/, error: 'must be an https:// URL' })
      .optional(),
    EXPO_PUBLIC_SENTRY_DSN: z
      .url({
        protocol: /^https?$/,
        error: 'must be an http:// or https:// URL',
      })
      .optional(),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
  })
  .refine((s) => !s.TLS_CERT_FILE === !s.TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'and TLS_CERT_FILE go together',
  })
  .refine((s) => !s.SMTP_URL || s.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Settings = z.output<typeof settingsSchema>;

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map((issue) => `Setting ${issue.path.join('.')}: ${issue.message}`)
      .join('\n'),
  );
}
