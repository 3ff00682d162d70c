export const accountErrors = {
  invalid_credentials: { status: 401, message: "That email and password do not match." },
  invitation_invalid: {
    status: 404,
    message: "This invitation has expired or was already used. Ask your admin for a new one.",
  },
  already_in_company: {
    status: 409,
    message: "This account already belongs to a company. Ask its admin to remove you first.",
  },
} as const
