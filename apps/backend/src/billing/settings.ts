import { createPrivateKey, createPublicKey, type KeyObject } from "node:crypto"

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
  return z.string(message).transform((text, context) => {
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

function createKeySetting(parseKey: (pem: string) => KeyObject, kind: "public" | "private") {
  const message = `must be an Ed25519 ${kind} key in PEM form; see docs/billing.md`
  return createParsedSetting(parseKey, message).refine(
    (key) => key.asymmetricKeyType === "ed25519",
    message,
  )
}

export const publicKeySettingSchema = createKeySetting(createPublicKey, "public")
export const privateKeySettingSchema = createKeySetting(createPrivateKey, "private")
