import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "../components/ui"

const MAX_SHOWN_COUNT = 99

/** The count of a tab's items that need attention. Renders nothing for zero. */
export function TabBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null
  return (
    <View className="bg-info h-5 min-w-5 items-center justify-center rounded-full px-1.5">
      <Text
        variant="caption"
        color="primary-foreground"
        allowFontScaling={false}
        className="font-semibold"
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  )
}
