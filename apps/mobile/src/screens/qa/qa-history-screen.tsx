import { FlashList } from "@shopify/flash-list"
import { listHistory } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { EmptyState, formatDateTime, joinDetails, Screen, Text } from "../../components/ui"
import type { ScreenProps } from "../../navigation/types"

export function QaHistoryScreen({ route }: ScreenProps<"QaHistory">): ReactElement {
  return (
    <QaRecordLoader recordId={route.params.recordId}>
      {({ record }) => (
        <Screen title="History" subtitle={record.projectName}>
          <FlashList
            data={listHistory(record).reverse()}
            keyExtractor={(entry) => entry.id}
            ListEmptyComponent={
              <EmptyState
                icon="clock"
                title="No history yet"
                message="Changed answers, exhibits and approvals are listed here."
              />
            }
            renderItem={({ item: { body, createdByName, createdAt } }) => (
              <View className="gap-0.5 border-b border-border px-4 py-3">
                <Text>{body}</Text>
                <Text variant="caption">
                  {joinDetails(createdByName, formatDateTime(createdAt))}
                </Text>
              </View>
            )}
          />
        </Screen>
      )}
    </QaRecordLoader>
  )
}
