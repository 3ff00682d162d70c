import { createHmac, timingSafeEqual } from "node:crypto"

export type FormFields = Record<string, string | string[]>

/** The `X-Twilio-Signature` of a form posted to the public `url`, which includes its query. */
export function calculateCallbackSignature(key: string, url: string, fields: FormFields): string {
  const signedFields = Object.keys(fields)
    .toSorted()
    .flatMap((name) =>
      [...new Set([fields[name]].flat())]
        .map(String)
        .toSorted()
        .map((value) => name + value),
    )
  return createHmac("sha1", key)
    .update(url + signedFields.join(""))
    .digest("base64")
}

export function isSignatureValid(
  signature: string,
  key: string,
  url: string,
  fields: FormFields,
): boolean {
  const expectedSignature = Buffer.from(calculateCallbackSignature(key, url, fields))
  const receivedSignature = Buffer.from(signature)
  return (
    receivedSignature.length === expectedSignature.length &&
    timingSafeEqual(receivedSignature, expectedSignature)
  )
}
