import { splitAddress } from "@wythe/domain/addresses"
import type { ReactElement } from "react"

import { DoorStatus } from "../../components/canvassing/door-status"
import { VisitForm } from "../../components/canvassing/visit-form"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { FormScreen } from "../../components/ui"
import { useSummary } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function CanvassVisitScreen({
  route,
  navigation,
}: ScreenProps<"CanvassVisit">): ReactElement {
  const property = useSummary("property", route.params.propertyId)
  if (!property) return <MissingRecordScreen title="Property" />

  const door = { address: property.address, property }
  return (
    <FormScreen
      title="Canvass Visit"
      subtitle={splitAddress(property.address).street}
      leading="close"
    >
      <DoorStatus door={door} />
      <VisitForm
        door={door}
        draftName={`visit-note:${route.params.propertyId}`}
        onSaved={() => navigation.popTo("PropertyDetail", { propertyId: property.id })}
      />
    </FormScreen>
  )
}
