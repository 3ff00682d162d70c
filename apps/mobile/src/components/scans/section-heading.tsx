import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { cn, formatCount, Text } from "../ui"

type ScanSectionHeadingProps = { name: string; photoCount: number; action?: ReactNode }

export function ScanSectionHeading({
  name,
  photoCount,
  action,
}: ScanSectionHeadingProps): ReactElement {
  return (
    <View className={cn("min-h-12 flex-row items-center gap-2 pl-4", action ? "pr-1.5" : "pr-4")}>
      <Text variant="heading" headingLevel={2} className="flex-1 py-2">
        {name}
      </Text>
      <Text variant="secondary">{formatCount(photoCount, "photo")}</Text>
      {action}
    </View>
  )
}
