import { PLAN_REQUIRED_MESSAGE } from "@wythe/domain/billing"

export const billingErrors = {
  plan_required: { status: 402, message: PLAN_REQUIRED_MESSAGE },
  billing_not_configured: {
    status: 409,
    message: "This server cannot activate plans yet. Ask whoever runs it to set up billing.",
  },
  receipt_taken: { status: 409, message: "This purchase belongs to another company." },
  receipt_invalid: {
    status: 422,
    message: "This code is not valid. Check that you pasted all of it.",
  },
} as const
