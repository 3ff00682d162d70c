import { type ReactElement, useState } from "react"
import { type GestureResponderEvent, View } from "react-native"

import { Text } from "../ui"

const SECONDS_PER_MINUTE = 60
export const SKIP_SECONDS = 10

/** `1:05`. */
function formatSeconds(seconds: number): string {
  const wholeSeconds = Math.floor(seconds)
  return `${Math.floor(wholeSeconds / SECONDS_PER_MINUTE)}:${String(wholeSeconds % SECONDS_PER_MINUTE).padStart(2, "0")}`
}

type SeekBarProps = {
  positionSeconds: number
  durationSeconds: number
  onSeek: (seconds: number) => void
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1)
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null)
  const seconds = draggedSeconds ?? positionSeconds
  const percent = durationSeconds > 0 ? Math.min(seconds / durationSeconds, 1) * 100 : 0

  function getTouchedSeconds({ nativeEvent }: GestureResponderEvent): number {
    return Math.min(Math.max(nativeEvent.locationX / width, 0), 1) * durationSeconds
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSeconds)}
        aria-valuenow={Math.floor(seconds)}
        aria-valuetext={formatSeconds(seconds)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(seconds + (nativeEvent.actionName === "increment" ? SKIP_SECONDS : -SKIP_SECONDS))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderMove={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderTerminate={() => setDraggedSeconds(null)}
        onResponderRelease={(event) => {
          onSeek(getTouchedSeconds(event))
          setDraggedSeconds(null)
        }}
        className="mx-2.5 h-12 justify-center"
      >
        {/* locationX is relative to the touched view, so the track must not receive touches. */}
        <View className="bg-border pointer-events-none h-1.5 justify-center rounded-full">
          <View className="bg-primary h-1.5 rounded-full" style={{ width: `${percent}%` }} />
          <View
            className="bg-primary absolute -ml-2.5 size-5 rounded-full"
            style={{ left: `${percent}%` }}
          />
        </View>
      </View>
      <View className="-mt-2 flex-row justify-between px-2.5">
        <Text variant="caption" className="tabular-nums">
          {formatSeconds(seconds)}
        </Text>
        <Text variant="caption" className="tabular-nums">
          {formatSeconds(durationSeconds)}
        </Text>
      </View>
    </View>
  )
}
