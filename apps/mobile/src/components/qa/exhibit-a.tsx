import { FlashList } from "@shopify/flash-list"
import { getEntryTitle, listPhotoIds, listUndocumentedItems } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import { PhotoPreviewRow } from "../photos/photo-preview-row"
import { SyncState } from "../sync/sync-state"
import { BadgeRow, Banner, EmptyState, joinDetails, ListRow, Text } from "../ui"
import { EntryStatusBadge } from "./entry-status"

/** The discrepancies, under the failed items that still need one. */
export function ExhibitA({ workspace }: { workspace: QaWorkspace }): ReactElement {
  const { record, responses, entries, canEdit } = workspace
  const navigation = useAppNavigation()
  const recordId = record.id
  const undocumentedItems = listUndocumentedItems(record, responses)

  if (entries.length === 0 && undocumentedItems.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        title="No discrepancies"
        message="When an item fails, what is wrong and how to fix it go here."
      />
    )
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={
        <View>
          {undocumentedItems.map(({ code, text }) => (
            <Banner
              key={code}
              tone="destructive"
              title={`${code} needs an Exhibit A entry`}
              message={text}
              actionLabel="Add"
              className="mx-4 mt-2"
              onPress={
                canEdit
                  ? () => navigation.navigate("QaDiscrepancyForm", { recordId, itemCode: code })
                  : undefined
              }
            />
          ))}
        </View>
      }
      renderItem={({ item: entry }) => (
        <ListRow
          title={getEntryTitle(workspace.template, entry)}
          subtitle={joinDetails(entry.itemCode, entry.location)}
          hasChevron
          onPress={() =>
            navigation.navigate("QaDiscrepancy", { recordId, discrepancyId: entry.id })
          }
        >
          <Text numberOfLines={3}>{entry.description}</Text>
          <PhotoPreviewRow photoIds={listPhotoIds(record, entry.id)} />
          <BadgeRow>
            <EntryStatusBadge status={entry.status} />
            <SyncState id={entry.id} />
          </BadgeRow>
        </ListRow>
      )}
    />
  )
}
