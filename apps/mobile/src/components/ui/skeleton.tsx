import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"

import { cn } from "./class-names"

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const

/** One placeholder block. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={cn("rounded-md bg-border", className)} />
}

/** Pulses the blocks inside it, and announces them once as "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion()
  return (
    <View accessible role="progressbar" aria-label="Loading" className="shrink overflow-hidden">
      <Animated.View style={isMotionReduced ? undefined : PULSE_STYLE}>{children}</Animated.View>
    </View>
  )
}

type SkeletonRowsProps = { rowCount?: number; hasAvatar?: boolean; hasBadges?: boolean }

export function SkeletonRows({
  rowCount = 6,
  hasAvatar = false,
  hasBadges = false,
}: SkeletonRowsProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 border-b border-border p-4">
          {hasAvatar && <Skeleton className="size-11 rounded-full" />}
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3.5 w-3/4" />
            {hasBadges && <Skeleton className="h-5 w-20 rounded-full" />}
          </View>
        </View>
      ))}
    </SkeletonGroup>
  )
}
