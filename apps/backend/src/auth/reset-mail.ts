import { renderLinkMail } from "../mail/link-mail"
import type { Mail } from "../mail/mailer"

export const RESET_LINK_LIFETIME_MINUTES = 60

export function renderResetMail(publicUrl: string, email: string, token: string): Mail {
  return renderLinkMail({
    to: email,
    subject: "Reset your Wythe password",
    heading: "Reset your password",
    introduction: `Someone asked to reset the Wythe password of ${email}. A new password signs you out on your other devices.`,
    buttonLabel: "Choose a new password",
    publicUrl,
    // The app signs in with this address once the password is set.
    path: `reset-password?${new URLSearchParams({ token, email }).toString()}`,
    note: `The link works once, for ${RESET_LINK_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email. Your password stays as it is.`,
  })
}
