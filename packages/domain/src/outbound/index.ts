import { z } from "zod"

const CREDENTIALS_PATTERN = /^https?:\/\/[^/?#]*@/i

/** A URL that an admin enters for the server to call. It is stored unencrypted, so it holds no password. */
export const outboundUrlSchema = z
  .string()
  .trim()
  .max(2000, "Use at most 2,000 characters")
  .pipe(z.url({ protocol: /^https?$/, error: "Enter a full address that starts with https://" }))
  .refine(
    (url) => !CREDENTIALS_PATTERN.test(url),
    "Leave the user name and password out of the address",
  )
