import { HANDOFF_BLOCKER_MESSAGES } from "@wythe/domain/handoff"

export const handoffErrors = {
  handoff_off: { status: 422, message: HANDOFF_BLOCKER_MESSAGES.handoff_off },
  handoff_not_ready: { status: 422, message: HANDOFF_BLOCKER_MESSAGES.handoff_not_ready },
  crm_missing: { status: 422, message: "Enter the CRM’s webhook URL first." },
  test_handoff_failed: { status: 422, message: "The CRM did not accept the test." },
} as const
