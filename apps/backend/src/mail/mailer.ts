import { createTransport } from "nodemailer"

import type { Config } from "../config"

export type Mail = { to: string; subject: string; text: string; html: string }
export type Mailer = { sendMail: (mail: Mail) => Promise<void> }

// An admin's request waits for an invitation to be sent, and the app gives up after 15 seconds.
const SMTP_TIMEOUT_MS = 10_000

export function createMailer(config: Pick<Config, "SMTP_URL" | "MAIL_FROM">): Mailer | null {
  if (!config.SMTP_URL) return null
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM })
    },
  }
}
