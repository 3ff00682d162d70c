import type { ReactElement } from "react"
import { View } from "react-native"

import { useListStatus } from "../../hooks/sync/use-records"
import { ProgressBar, Text } from "../ui"

/** Shows how much of the company's data has arrived, until the first sync ends. */
export function FirstSyncProgress(): ReactElement | null {
  const { progress } = useListStatus()
  if (progress === null) return null
  return (
    <View className="gap-1.5 px-4 py-2">
      <Text variant="caption">Loading your company's records · {Math.floor(progress * 100)}%</Text>
      <ProgressBar fraction={progress} accessibilityLabel="Loading your company's records" />
    </View>
  )
}
