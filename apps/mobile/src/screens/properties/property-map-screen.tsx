import type { ReactElement } from "react"

import { PropertyMap } from "../../components/map/property-map"
import { formatCount, Screen } from "../../components/ui"
import { useSummaries } from "../../hooks/sync/use-records"

/** The map at the full width of a tablet or desktop, where the tab's own map has only the list's pane. */
export function PropertyMapScreen(): ReactElement {
  const properties = useSummaries("property")
  return (
    <Screen
      title="Map"
      subtitle={formatCount(properties.length, "property", "properties")}
      leading="close"
      isFullWidth
    >
      <PropertyMap properties={properties} />
    </Screen>
  )
}
