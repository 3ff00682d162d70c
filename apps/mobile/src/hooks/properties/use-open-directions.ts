import type { Schemas } from "../../api/types"
import { useToast } from "../../components/ui"
import { useServices } from "../../services/context"

/** A maps app knows an address better than any estimate of ours, but not better than a pin placed on site. */
export function formatDestination({
  address,
  lat,
  lng,
  locationPrecision,
}: Schemas["PropertySummary"]): string {
  return locationPrecision === "pin" ? `${lat?.toFixed(6)},${lng?.toFixed(6)}` : address
}

export function useOpenDirections(): (destination: string) => void {
  const { externalLinks } = useServices()
  const showToast = useToast()
  return (destination) => {
    externalLinks
      .openDirections(destination)
      .catch(() => showToast({ message: "This device has no maps app.", isError: true }))
  }
}
