import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto"

import type { Config } from "../config"
import { ApiError } from "../errors/api-error"

const ALGORITHM = "aes-256-gcm"
const KEY_BYTE_COUNT = 32
const NONCE_BYTE_COUNT = 12
const TAG_BYTE_COUNT = 16

type KeyConfig = Pick<Config, "APP_SECRET">

// A key per company makes a ciphertext useless in another company's row.
function deriveKey(config: KeyConfig, companyId: string): Buffer {
  return Buffer.from(
    hkdfSync("sha256", config.APP_SECRET, companyId, "stored-secret", KEY_BYTE_COUNT),
  )
}

/** Returns the nonce, the ciphertext and the authentication tag, in base64. */
export function encryptSecret(config: KeyConfig, companyId: string, secret: string): string {
  const nonce = randomBytes(NONCE_BYTE_COUNT)
  const cipher = createCipheriv(ALGORITHM, deriveKey(config, companyId), nonce)
  return Buffer.concat([
    nonce,
    cipher.update(secret),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString("base64")
}

/** Refuses with `secret_unreadable` when APP_SECRET has changed since `encryptSecret`. */
export function decryptSecret(
  config: KeyConfig,
  companyId: string,
  encryptedSecret: string,
): string {
  const bytes = Buffer.from(encryptedSecret, "base64")
  const nonce = bytes.subarray(0, NONCE_BYTE_COUNT)
  const decipher = createDecipheriv(ALGORITHM, deriveKey(config, companyId), nonce)
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT))
  const secret = decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT))
  try {
    return Buffer.concat([secret, decipher.final()]).toString()
  } catch {
    throw new ApiError("secret_unreadable")
  }
}
