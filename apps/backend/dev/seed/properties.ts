import { randomUUID } from "node:crypto"

import { createProperty } from "../../src/properties/service"
import { DAY, runInPast, type SeedContext } from "./seed-context"

export type PropertyIds = Record<
  "orchard" | "millrace" | "keswick" | "baltimore" | "providence" | "rose",
  string
>

export function seedProperties(seed: SeedContext): Promise<PropertyIds> {
  return runInPast(seed, "field", 20 * DAY, async (context) => {
    const addProperty = async (address: string, lat: number, lng: number): Promise<string> =>
      (
        await createProperty(context, {
          id: randomUUID(),
          address,
          lat,
          lng,
          locationPrecision: "address",
        })
      ).id
    return {
      orchard: await addProperty("418 Orchard Lane, Media, PA 19063", 39.9212, -75.3931),
      millrace: await addProperty("12 Millrace Court, Wallingford, PA 19086", 39.8938, -75.3702),
      keswick: await addProperty("1430 Keswick Avenue, Glenside, PA 19038", 40.1031, -75.1489),
      baltimore: await addProperty("227 West Baltimore Avenue, Media, PA 19063", 39.9174, -75.3934),
      providence: await addProperty(
        "905 North Providence Road, Media, PA 19063",
        39.9263,
        -75.3837,
      ),
      rose: await addProperty("64 Rose Valley Road, Rose Valley, PA 19063", 39.8961, -75.3848),
    }
  })
}
