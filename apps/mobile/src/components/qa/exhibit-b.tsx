import { FlashList } from "@shopify/flash-list"
import { getEntryTitle } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import { Button, EmptyState, joinDetails, Text } from "../ui"
import { EntryStatusBadge } from "./entry-status"
import { ResolutionLog } from "./resolution-log"

/** The actions that were logged against each discrepancy. */
export function ExhibitB({ workspace }: { workspace: QaWorkspace }): ReactElement {
  const { record, entries, canEdit } = workspace
  const navigation = useAppNavigation()
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="tool"
        title="Nothing to resolve"
        message="What was done about each Exhibit A entry is logged here."
      />
    )
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry }) => (
        <View className="border-b border-border">
          <View className="flex-row items-start gap-3 px-4 py-3.5">
            <View className="flex-1 gap-0.5">
              <Text variant="rowTitle" headingLevel={2}>
                {getEntryTitle(workspace.template, entry)}
              </Text>
              <Text variant="secondary">{joinDetails(entry.itemCode, entry.location)}</Text>
            </View>
            <EntryStatusBadge status={entry.status} />
          </View>
          <ResolutionLog workspace={workspace} entry={entry} />
          {canEdit && (
            <Button
              label="Log action"
              accessibilityLabel={`Log action for ${entry.label}`}
              icon="plus"
              size="compact"
              variant={entry.status === "resolved" ? "secondary" : "primary"}
              className="mx-4 mb-4"
              onPress={() =>
                navigation.navigate("QaResolutionForm", {
                  recordId: record.id,
                  discrepancyId: entry.id,
                })
              }
            />
          )}
        </View>
      )}
    />
  )
}
