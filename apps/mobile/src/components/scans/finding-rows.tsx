import { formatQuantity } from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PhotoStack } from "../photos/photo-stack"
import { FindingBadge } from "../reports/severity-badges"
import { SyncState } from "../sync/sync-state"
import { BadgeRow, Button, Icon, joinDetails, ListRow, Text } from "../ui"
import { listFindingViews } from "./review-rows"
import type { FindingItemProps } from "./suggestion-card"

export function ConfirmedFindingRow({ finding, onEdit }: FindingItemProps): ReactElement {
  const { title, location, quantity, quantityUnit } = finding
  return (
    <View className="mb-2 flex-row items-center border-b border-border pb-2 pl-4">
      <PhotoStack photos={listFindingViews(finding)} subject={title} />
      <ListRow
        title={title || "Describe this condition"}
        subtitle={joinDetails(
          location,
          quantity !== null ? formatQuantity(quantity, quantityUnit) : null,
        )}
        hasChevron
        hasDivider={false}
        className="flex-1 py-2 pl-3"
        onPress={onEdit}
      >
        <BadgeRow>
          <FindingBadge finding={finding} />
          <SyncState id={finding.id} />
        </BadgeRow>
      </ListRow>
    </View>
  )
}

export function DismissedFindingRow({ finding, onReview }: FindingItemProps): ReactElement {
  return (
    <View className="mb-2 flex-row items-center gap-2.5 border-b border-border px-4 pb-2">
      <Icon name="eye-off" size={18} color="muted-foreground" />
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        {joinDetails("Dismissed", finding.title)}
      </Text>
      <Button
        label="Restore"
        accessibilityLabel={`Restore ${finding.title}`}
        variant="link"
        onPress={() => onReview(finding.isSuggestion ? "suggested" : "confirmed")}
      />
    </View>
  )
}
