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
  already_member: { status: 409, message: "This person is already on your team." },
  last_admin: {
    status: 409,
    message: "A company needs at least one admin. Make someone else an admin first.",
  },
  // Not 401, which would sign the user out.
  wrong_password: { status: 422, message: "That is not your current password." },
  company_name_mismatch: { status: 422, message: "Type the company's name to delete it." },
  reset_link_invalid: {
    status: 404,
    message: "This reset link has expired or was already used. Ask for a new one.",
  },
  mail_not_configured: {
    status: 409,
    message: "This server cannot send email yet. Ask whoever runs it to set up mail.",
  },
} as const
