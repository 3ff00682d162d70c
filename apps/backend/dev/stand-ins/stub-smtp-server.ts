import { randomUUID } from "node:crypto"
import { once } from "node:events"
import type { AddressInfo } from "node:net"

import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

export type ReceivedMail = {
  id: string
  to: string
  subject: string
  text: string
  html: string
  /** The first http or https URL of the text part. */
  link: string | null
  receivedAt: string
}

export type StubSmtpServer = {
  url: string
  /** Lists the mail sent to `recipient`, or all mail, newest first. */
  listMail: (recipient?: string) => ReceivedMail[]
  close: () => Promise<void>
}

/** Starts an SMTP server on loopback that keeps every message. Port 0 takes a free port. */
export async function startStubSmtpServer(
  port: number,
  isRecipientRefused: (address: string) => boolean = () => false,
): Promise<StubSmtpServer> {
  const messages: ReceivedMail[] = []
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(isRecipientRefused(address) ? new Error(`recipient ${address} refused`) : null),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        messages.unshift({
          id: randomUUID(),
          to: envelope.rcptTo.map(({ address }) => address).join(", "),
          subject,
          text,
          html: html || "",
          link: /^https?:\/\/\S+/m.exec(text)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        })
        callback()
      }, callback)
    },
  })
  // Without a listener, a client that drops its connection would end the process.
  server.on("error", (error) => console.warn(`stub SMTP server: ${error.message}`))
  const listener = server.listen(port, "127.0.0.1")
  await once(listener, "listening")

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail: (recipient) => messages.filter(({ to }) => !recipient || to === recipient),
    close: () => new Promise((resolve) => server.close(resolve)),
  }
}
