import { APP_URL_PREFIX } from "@wythe/domain/accounts"
import { Eta } from "eta"

import type { Mail } from "./mailer"

/** A message whose purpose is one link to a screen of the app. */
export type LinkMail = {
  to: string
  subject: string
  heading: string
  introduction: string
  buttonLabel: string
  publicUrl: string
  /** The screen's path and query, without a leading slash. */
  path: string
  note: string
}

// Mail programs ignore style sheets and most layout, so this uses tables and inline styles.
const HTML_TEMPLATE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title><%= it.subject %></title></head>
<body style="margin:0;background:#f5f5f5;color:#0a0a0a;font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;text-align:left;overflow-wrap:break-word">
<tr><td style="padding:0 4px 16px;color:#b4432b;font-size:22px;font-weight:700">Wythe</td></tr>
<tr><td style="padding:32px 24px;background:#ffffff;border:1px solid #e5e5e5;border-radius:14px">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px"><%= it.heading %></h1>
<p style="margin:0 0 24px"><%= it.introduction %></p>
<a href="<%= it.webUrl %>" style="display:block;padding:16px;background:#171717;border-radius:14px;color:#fafafa;font-weight:600;text-align:center;text-decoration:none"><%= it.buttonLabel %></a>
<p style="margin:0 0 8px;color:#525252;font-size:14px;text-align:center">Have Wythe on this phone? <a href="<%= it.appUrl %>" style="display:inline-block;padding:16px 0;color:#0a0a0a;font-weight:600">Open in the app</a></p>
<p style="margin:0;padding-top:24px;border-top:1px solid #e5e5e5;color:#525252;font-size:14px;line-height:20px"><%= it.note %></p>
</td></tr>
<tr><td style="padding:16px 4px 0;color:#525252;font-size:13px;line-height:18px">If the button does not work, paste this into your browser:<br><span style="word-break:break-all"><%= it.webUrl %></span></td></tr>
</table>
</td></tr></table>
</body>
</html>`

const eta = new Eta()

export function renderLinkMail(mail: LinkMail): Mail {
  const webUrl = `${mail.publicUrl}/${mail.path}`
  const appUrl = APP_URL_PREFIX + mail.path
  const paragraphs = [
    mail.introduction,
    `${mail.buttonLabel}:\n${webUrl}`,
    `Have Wythe on this phone? Open in the app:\n${appUrl}`,
    mail.note,
  ]
  return {
    to: mail.to,
    subject: mail.subject,
    text: paragraphs.join("\n\n"),
    html: eta.renderString(HTML_TEMPLATE, { ...mail, webUrl, appUrl }),
  }
}
