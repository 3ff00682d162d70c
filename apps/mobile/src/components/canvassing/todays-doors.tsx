import { splitAddress } from "@wythe/domain/addresses"
import { VISIT_OUTCOME_LABELS, VISIT_OUTCOMES } from "@wythe/domain/canvassing"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import { useAppNavigation } from "../../navigation/hooks"
import { SyncState } from "../sync/sync-state"
import { BadgeRow, ListRow, SectionHeading, Text } from "../ui"
import { DoorBadges } from "./door-badges"

const RECENT_DOOR_COUNT = 5

/** Today's count by outcome, and the last few doors. */
export function TodaysDoors({ doors }: { doors: Schemas["PropertySummary"][] }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <View className="-mx-4 -mt-4">
      <SectionHeading title="Today" />
      <View className="flex-row flex-wrap justify-between gap-2 px-4 pb-2">
        {VISIT_OUTCOMES.map((outcome) => {
          const doorCount = doors.filter((door) => door.lastVisitOutcome === outcome).length
          return (
            <View
              key={outcome}
              accessible
              role="group"
              aria-label={`${VISIT_OUTCOME_LABELS[outcome]}: ${doorCount} today`}
              className="items-center"
            >
              <Text variant="heading">{doorCount}</Text>
              <Text variant="caption" className="text-center">
                {VISIT_OUTCOME_LABELS[outcome]}
              </Text>
            </View>
          )
        })}
      </View>
      {doors.slice(0, RECENT_DOOR_COUNT).map((property) => (
        <ListRow
          key={property.id}
          title={splitAddress(property.address).street}
          hasChevron
          onPress={() => navigation.navigate("PropertyDetail", { propertyId: property.id })}
        >
          <BadgeRow>
            <DoorBadges property={property} />
            <SyncState id={property.id} />
          </BadgeRow>
        </ListRow>
      ))}
    </View>
  )
}
