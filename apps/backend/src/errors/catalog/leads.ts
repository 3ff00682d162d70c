export const leadErrors = {
  phone_taken: { status: 409, message: "Another lead already has this phone number." },
} as const
