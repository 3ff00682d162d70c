import type { Schemas } from "../../api/types"
import type { PropertyFields } from "../../sync/operations/property"

/** The fields of a property at `place`. Its position shows until the server has confirmed or improved it. */
export function convertPlaceToFields({
  address,
  lat,
  lng,
  locationPrecision,
}: Schemas["Place"]): PropertyFields {
  return lat === null || lng === null || locationPrecision === null
    ? { address }
    : { address, lat, lng, locationPrecision }
}
