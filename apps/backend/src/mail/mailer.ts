import { createTransport } from "nodemailer"

import type { Config } from "../config"

export type Mail = { to: string; subject: string; text: string; html: string }
export type Mailer = { sendMail: (mail: Mail) => Promise<void> }

export function createMailer(config: Pick<Config, "SMTP_URL" | "MAIL_FROM">): Mailer | null {
  if (!config.SMTP_URL) return null
  const transport = createTransport(config.SMTP_URL)
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM })
    },
  }
}
