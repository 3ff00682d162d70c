import {
  type AddressParts,
  createAddressKey,
  createLocalityKey,
  createNameKey,
  getHouseNumberValue,
} from "@wythe/domain/addresses"

import type { properties } from "./tables"

type AddressColumns = Pick<
  typeof properties.$inferSelect,
  "address" | "addressKey" | "streetKey" | "localityKey" | "houseNumberValue" | "postalCode"
>

/** The columns of a property that follow from `address`, of which `parts` are the parsed parts. */
export function deriveAddressColumns(address: string, parts: AddressParts): AddressColumns {
  return {
    address,
    addressKey: createAddressKey(address),
    streetKey: createNameKey(parts.street),
    localityKey: createLocalityKey(parts),
    houseNumberValue: getHouseNumberValue(parts.houseNumber) ?? 0,
    postalCode: parts.postalCode || null,
  }
}
