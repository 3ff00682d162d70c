import { createPublicKey } from "node:crypto"

import { z } from "zod"

export const planSchema = z
  .object({
    code: z.string().min(1),
    name: z.string().min(1),
    scanPhotoLimit: z.int().positive(),
    monthlyPrice: z.string().describe("As shown to users, such as $59."),
  })
  .meta({ id: "Plan" })

export type Plan = z.infer<typeof planSchema>

const DEFAULT_PLANS: Plan[] = [
  { code: "solo", name: "Solo", scanPhotoLimit: 10, monthlyPrice: "$29" },
  { code: "crew", name: "Crew", scanPhotoLimit: 20, monthlyPrice: "$59" },
  { code: "pro", name: "Pro", scanPhotoLimit: 50, monthlyPrice: "$119" },
]

/** A string setting that `parse` converts. When `parse` throws, the setting is reported with `message`. */
function createParsedSetting<Value>(parse: (text: string) => Value, message: string) {
  return z.string().transform((text, context) => {
    try {
      return parse(text)
    } catch {
      context.addIssue(message)
      return z.NEVER
    }
  })
}

export const plansSettingSchema = createParsedSetting<unknown>(JSON.parse, "must be JSON")
  .pipe(z.array(planSchema).min(1))
  .default(DEFAULT_PLANS)

const PUBLIC_KEY_MESSAGE = "must be an Ed25519 public key in PEM form; see docs/billing.md"

export const publicKeySettingSchema = createParsedSetting(
  createPublicKey,
  PUBLIC_KEY_MESSAGE,
).refine((key) => key.asymmetricKeyType === "ed25519", PUBLIC_KEY_MESSAGE)
