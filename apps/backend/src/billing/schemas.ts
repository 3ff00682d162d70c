import { SUBSCRIPTION_STATUSES } from "@wythe/domain/billing"
import { z } from "zod"

import { timestampSchema } from "../http/schemas"
import { planSchema } from "./settings"

export const subscriptionSchema = z
  .object({
    status: z.enum(SUBSCRIPTION_STATUSES),
    planCode: z.string().nullable(),
    planName: z.string().nullable(),
    scanPhotoLimit: z.number().describe("The limit of the plan, also when it has expired."),
    renewsAt: timestampSchema.nullable(),
    graceEndsAt: timestampSchema.nullable(),
  })
  .meta({ id: "Subscription" })

export const billingOptionsSchema = z
  .object({
    plans: z.array(planSchema),
    purchaseUrl: z.string().nullable(),
    manageUrl: z.string().nullable(),
  })
  .meta({ id: "BillingOptions" })

export const receiptSubmissionSchema = z.object({
  receipt: z.string().min(1, "Enter the activation code").max(4000, "Use at most 4,000 characters"),
})

export const storedReceiptSchema = z.object({ receipt: z.string().nullable() })

export type Subscription = z.infer<typeof subscriptionSchema>
