import type { Logger } from "pino"

import type { Mail, Mailer } from "./mailer"

/** Returns whether the SMTP server accepted `mail`. A failure is logged, not thrown. */
export async function attemptDelivery(
  { mailer, logger }: { mailer: Mailer | null; logger: Logger },
  mail: Mail,
): Promise<boolean> {
  if (!mailer) return false
  try {
    await mailer.sendMail(mail)
    return true
  } catch (error) {
    logger.warn({ error }, "mail delivery failed")
    return false
  }
}
