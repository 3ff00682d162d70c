import { type ReactElement, useDeferredValue, useState } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import { PropertyMap } from "../../components/map/property-map"
import { PropertyRow } from "../../components/properties/property-row"
import { NoMatches } from "../../components/records/no-matches"
import { RecordList } from "../../components/records/record-list"
import {
  EmptyState,
  FloatingButton,
  formatCount,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  useBreakpoints,
} from "../../components/ui"
import { usePropertySearch } from "../../hooks/properties/use-property-search"
import { useListStatus, useSummary } from "../../hooks/sync/use-records"
import { usePreference } from "../../hooks/sync/use-stored-value"
import { useAppNavigation, useOpenScreenParams } from "../../navigation/hooks"

const VIEW_OPTIONS = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
] as const

export function PropertyListScreen(): ReactElement {
  const navigation = useAppNavigation()
  const { isLoading } = useListStatus()
  const openProperty = useSummary("property", useOpenScreenParams("PropertyDetail")?.propertyId)
  const [query, setQuery] = useState("")
  const searchedQuery = useDeferredValue(query)
  const properties = usePropertySearch(searchedQuery)
  const { isSplit } = useBreakpoints()
  const [view, setView] = usePreference<"list" | "map">("properties.view", "list")
  // The list also shows the loading and "No matches" states of the map.
  const showsMap = view === "map" && !isLoading && (properties.length > 0 || !searchedQuery)

  function addProperty(): void {
    navigation.navigate("AddProperty")
  }

  // Inside the conditional below, it would change with the list and render every row again.
  function renderRow(property: Schemas["PropertySummary"]): ReactElement {
    return (
      <PropertyRow
        property={property}
        isSelected={property.id === openProperty?.id}
        onPress={() => navigation.navigate("PropertyDetail", { propertyId: property.id })}
      />
    )
  }

  return (
    <Screen
      title="Properties"
      subtitle={isLoading ? "Loading…" : formatCount(properties.length, "property", "properties")}
      isFullWidth={showsMap}
      actions={
        showsMap &&
        isSplit && (
          <IconButton
            icon="maximize-2"
            accessibilityLabel="Open the large map"
            onPress={() => navigation.navigate("PropertyMap")}
          />
        )
      }
    >
      <View className="mx-4 mb-2 flex-row items-center gap-2">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Search by address"
          className="flex-1"
        />
        <SegmentedControl
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
          accessibilityLabel="View"
          className="w-32"
        />
      </View>
      {showsMap ? (
        <PropertyMap
          properties={properties}
          query={searchedQuery}
          selectedPropertyId={openProperty?.id}
        />
      ) : (
        <RecordList
          records={properties}
          filterKey={searchedQuery}
          renderRow={renderRow}
          emptyState={
            searchedQuery ? (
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
      )}
      <FloatingButton accessibilityLabel="Add property" onPress={addProperty} />
    </Screen>
  )
}
