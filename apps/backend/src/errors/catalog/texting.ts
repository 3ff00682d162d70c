import { SENDING_BLOCKER_MESSAGES } from "@wythe/domain/texting"

export const textingErrors = {
  texting_not_permitted: { status: 403, message: SENDING_BLOCKER_MESSAGES.texting_not_permitted },
  callback_signature_invalid: {
    status: 403,
    message: "The signature does not match this company's texting line.",
  },
  text_id_reused: { status: 409, message: "This id belongs to a different text." },
  secret_unreadable: {
    status: 409,
    message:
      "The saved secret can’t be read, because the server’s key changed. An admin must set it again.",
  },
  texting_off: { status: 422, message: SENDING_BLOCKER_MESSAGES.texting_off },
  phone_missing: { status: 422, message: SENDING_BLOCKER_MESSAGES.phone_missing },
  opted_out: { status: 422, message: SENDING_BLOCKER_MESSAGES.opted_out },
  line_missing: { status: 422, message: "Connect a texting line first." },
  test_text_failed: { status: 422, message: "The gateway did not accept the test." },
} as const
