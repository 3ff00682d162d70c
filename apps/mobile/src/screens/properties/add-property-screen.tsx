import type { ReactElement } from "react"

import { AddressForm } from "../../components/properties/address-form"
import { useToast } from "../../components/ui"
import { usePropertyMutations } from "../../hooks/properties/use-property-mutations"
import type { ScreenProps } from "../../navigation/types"

export function AddPropertyScreen({ navigation }: ScreenProps<"AddProperty">): ReactElement {
  const { findOrCreateProperty } = usePropertyMutations()
  const showToast = useToast()
  return (
    <AddressForm
      title="Add Property"
      submitLabel="Save property"
      save={findOrCreateProperty}
      onSaved={({ id, isNew }) => {
        if (!isNew) showToast({ message: "You already have this property." })
        navigation.replace("PropertyDetail", { propertyId: id })
      }}
    />
  )
}
