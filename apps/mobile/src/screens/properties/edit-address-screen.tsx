import { findByAddress } from "@wythe/domain/addresses"
import type { ReactElement } from "react"

import { AddressForm } from "../../components/properties/address-form"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { usePropertyMutations } from "../../hooks/properties/use-property-mutations"
import { useSummaries, useSummary } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function EditAddressScreen({ route, navigation }: ScreenProps<"EditAddress">): ReactElement {
  const property = useSummary("property", route.params.propertyId)
  const properties = useSummaries("property")
  const { changeAddress } = usePropertyMutations()
  if (!property) return <MissingRecordScreen title="Property" />
  return (
    <AddressForm
      title="Edit address"
      submitLabel="Save address"
      initialAddress={property.address}
      getRefusal={({ address }) => {
        const match = findByAddress(properties, address)
        return match && match.id !== property.id ? "Another property has this address" : undefined
      }}
      save={async ({ address }) => {
        // The server decides whether the position stays, so a suggestion never replaces a corrected pin.
        if (address !== property.address) await changeAddress(property.id, { address })
      }}
      onSaved={() => navigation.goBack()}
    />
  )
}
