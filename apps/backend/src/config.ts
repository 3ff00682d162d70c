import { z } from "zod"

import { plansSettingSchema, publicKeySettingSchema } from "./billing/settings"

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "must be an http or https URL" })
const listSchema = z.string().transform((text) => text.split(",").map((item) => item.trim()))

const MIN_SECRET_LENGTH = 32
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10

/** Every setting, by the name of its environment variable. */
export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  APP_SECRET: z
    .string("must be set; generate one with `openssl rand -base64 32`")
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT,
      `must be at least ${MIN_SECRET_LENGTH} random characters; generate them with \`openssl rand -base64 32\``,
    ),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema
    .transform((url) => url.replace(/\/+$/, ""))
    .default("http://localhost:3000"),
  TRUSTED_PROXIES: listSchema.default([]),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  WEB_DIRECTORY: z.string().default("web"),

  STORAGE_DIRECTORY: z.string().default("storage"),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }).optional(),
  MAIL_FROM: z.string().default("Wythe <wythe@localhost>"),

  OUTBOUND_ALLOWED_ADDRESSES: listSchema.default([]),

  BILLING_PLANS: plansSettingSchema,
  BILLING_PUBLIC_KEY: publicKeySettingSchema.optional(),
  BILLING_PURCHASE_URL: httpUrlSchema.optional(),
  BILLING_MANAGE_URL: httpUrlSchema.optional(),
})

export type Config = z.infer<typeof configSchema>

/** A problem that the operator must fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Parses the settings in `schema` from `environment`, where an empty variable counts as unset. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== "")
  const result = schema.safeParse(Object.fromEntries(setVariables))
  if (result.success) return result.data
  const causes = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`)
  throw new OperatorError(causes.join("\n"))
}
