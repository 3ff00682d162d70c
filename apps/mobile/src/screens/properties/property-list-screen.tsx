import { type ReactElement, useState } from "react"

import { PropertyRow } from "../../components/properties/property-row"
import { NoMatches } from "../../components/records/no-matches"
import { RecordList } from "../../components/records/record-list"
import { EmptyState, FloatingButton, formatCount, Screen, SearchField } from "../../components/ui"
import { usePropertySearch } from "../../hooks/properties/use-property-search"
import { useListStatus, useSummary } from "../../hooks/sync/use-records"
import { useAppNavigation, useOpenScreenParams } from "../../navigation/hooks"

export function PropertyListScreen(): ReactElement {
  const navigation = useAppNavigation()
  const { isLoading } = useListStatus()
  const openProperty = useSummary("property", useOpenScreenParams("PropertyDetail")?.propertyId)
  const [query, setQuery] = useState("")
  const properties = usePropertySearch(query)

  function addProperty(): void {
    navigation.navigate("AddProperty")
  }

  return (
    <Screen
      title="Properties"
      subtitle={isLoading ? "Loading…" : formatCount(properties.length, "property", "properties")}
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search by address"
        className="mx-4 mb-1"
      />
      <RecordList
        records={properties}
        filterKey={query}
        renderRow={(property) => (
          <PropertyRow
            property={property}
            isSelected={property.id === openProperty?.id}
            onPress={() => navigation.navigate("PropertyDetail", { propertyId: property.id })}
          />
        )}
        emptyState={
          query ? (
            <NoMatches
              message="No property has that address."
              clearLabel="Show all properties"
              onClear={() => setQuery("")}
            />
          ) : (
            <EmptyState
              icon="home"
              title="No properties yet"
              message="Add a job address to keep its inspections and reports together."
              action={{ label: "Add your first property", icon: "plus", onPress: addProperty }}
            />
          )
        }
      />
      <FloatingButton accessibilityLabel="Add property" onPress={addProperty} />
    </Screen>
  )
}
