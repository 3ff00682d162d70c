import { findByAddress } from "@wythe/domain/addresses"
import type { ReviewFields } from "@wythe/domain/extraction"
import type { ReactElement } from "react"
import { type Control, useWatch } from "react-hook-form"

import { useSummaries } from "../../hooks/sync/use-records"
import { SwitchRow } from "../ui"

type PropertyOfferProps = {
  control: Control<ReviewFields>
  value: boolean
  onChange: (value: boolean) => void
}

/** Offers to create the property at the form's address, or to use the one that is there. */
export function PropertyOffer({
  control,
  ...switchProps
}: PropertyOfferProps): ReactElement | null {
  const address = useWatch({ control, name: "address" }).trim()
  const properties = useSummaries("property")
  if (address === "") return null
  const knownProperty = findByAddress(properties, address)
  return (
    <SwitchRow
      {...switchProps}
      label={knownProperty ? "Link the property" : "Create the property"}
      description={
        knownProperty
          ? `You already have ${knownProperty.address}`
          : "For inspections, scans and directions"
      }
      className="bg-muted rounded-lg"
    />
  )
}
