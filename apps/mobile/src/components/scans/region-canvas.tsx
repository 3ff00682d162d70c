import type { Outline, ReportPhoto } from "@wythe/domain/reports"
import { type ReactElement, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { fitContainer } from "react-native-zoom-toolkit"

import type { Size } from "../photos/photo"
import { PhotoOutlines } from "../photos/photo-outlines"
import { PhotoThumbnail } from "../photos/photo-thumbnail"
import { createRectangle, type Point } from "./region"

type RegionCanvasProps = {
  view: ReportPhoto
  aspectRatio: number
  onChange: (outline: Outline) => void
}

/** The photo, as large as fits. A drag or a tap on it replaces the outline. */
export function RegionCanvas({ view, aspectRatio, onChange }: RegionCanvasProps): ReactElement {
  const windowSize = useWindowDimensions()
  const [containerSize, setContainerSize] = useState<Size>(windowSize)
  const size = fitContainer(aspectRatio, containerSize)

  const normalizePoint = ({ x, y }: Point): Point => ({ x: x / size.width, y: y / size.height })

  const markGesture = Gesture.Pan()
    .withTestId("mark-region")
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => onChange(createRectangle(normalizePoint(event), normalizePoint(event))))
    .onUpdate(({ x, y, translationX, translationY }) => {
      const start = { x: x - translationX, y: y - translationY }
      onChange(createRectangle(normalizePoint(start), normalizePoint({ x, y })))
    })

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        <GestureDetector gesture={markGesture}>
          <View collapsable={false} accessible role="img" aria-label="Photo to mark" style={size}>
            <View className="pointer-events-none flex-1">
              <PhotoThumbnail
                photo={{ attachmentId: view.attachmentId }}
                variant="display"
                className="size-full rounded-none"
              />
              {view.outline && <PhotoOutlines outlines={[view.outline]} imageSize={size} />}
            </View>
          </View>
        </GestureDetector>
      </View>
    </View>
  )
}
