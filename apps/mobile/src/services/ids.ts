import { getRandomBytes, randomUUID } from "expo-crypto"
import { customRandom, urlAlphabet } from "nanoid"

/** Returns the id of a new record. */
export function createId(): string {
  return randomUUID()
}

// Hermes has no global crypto object, so nanoid takes its random bytes from expo-crypto.
export const createIdempotencyKey: () => string = customRandom(urlAlphabet, 21, getRandomBytes)
