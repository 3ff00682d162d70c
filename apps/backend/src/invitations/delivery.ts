import { ROLE_LABELS } from "@wythe/domain/accounts"

import type { Dependencies } from "../dependencies"
import { attemptDelivery } from "../mail/attempt-delivery"
import { renderLinkMail } from "../mail/link-mail"
import type { SentInvitation } from "./schemas"
import { INVITATION_LIFETIME_DAYS, type IssuedInvitation } from "./service"

/** Mails the link. The caller gets it too, to pass on by other means. */
export async function deliverInvitation(
  mailDependencies: Pick<Dependencies, "mailer" | "logger">,
  publicUrl: string,
  { invitation, companyName, token }: IssuedInvitation,
): Promise<SentInvitation> {
  const { email, role, createdByName } = invitation
  const path = `invitation?token=${token}`
  const opening = createdByName ? `${createdByName} invited you` : "You are invited"
  const mail = renderLinkMail({
    to: email,
    subject: `Join ${companyName} on Wythe`,
    heading: `Join ${companyName}`,
    introduction: `${opening} to work with ${companyName} in Wythe, the field workspace for masonry contractors. Your role is ${ROLE_LABELS[role]}.`,
    buttonLabel: "Accept the invitation",
    publicUrl,
    path,
    note: `The link works once, for ${INVITATION_LIFETIME_DAYS} days. If you did not expect it, ignore this email.`,
  })
  return {
    invitation,
    url: `${publicUrl}/${path}`,
    isMailSent: await attemptDelivery(mailDependencies, mail),
  }
}
