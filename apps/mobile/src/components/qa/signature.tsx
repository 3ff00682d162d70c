import {
  extendStroke,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  type SignaturePoint,
  startStroke,
} from "@wythe/domain/qa"
import { type Dispatch, type ReactElement, type SetStateAction, useMemo, useState } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Svg, { Path } from "react-native-svg"

import { Text, useThemeColor } from "../ui"

const BOX_STYLE = { aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT }

/** Draws `path` to fill the width of its parent. */
export function Signature({ path }: { path: string }): ReactElement {
  const color = useThemeColor("foreground")
  return (
    <View pointerEvents="none" style={BOX_STYLE}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        {path ? (
          <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  )
}

type SignaturePadProps = { path: string; setPath: Dispatch<SetStateAction<string>> }

export function SignaturePad({ path, setPath }: SignaturePadProps): ReactElement {
  const [width, setWidth] = useState(SIGNATURE_WIDTH)
  const gesture = useMemo(() => {
    const scale = SIGNATURE_WIDTH / width
    const scalePoint = ({ x, y }: SignaturePoint): SignaturePoint => ({
      x: x * scale,
      y: y * scale,
    })
    // With no minimum distance the pad claims the touch before the screen can scroll.
    return Gesture.Pan()
      .withTestId("signature-pad")
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => setPath((current) => startStroke(current, scalePoint(event))))
      .onUpdate((event) =>
        setPath((current) => current && extendStroke(current, scalePoint(event))),
      )
  }, [width, setPath])

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        accessible
        aria-label="Signature box"
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="overflow-hidden rounded-lg border border-input"
      >
        <View
          pointerEvents="none"
          className="absolute inset-x-5 bottom-3 border-t border-input pt-1"
        >
          <Text variant="caption" selectable={false}>
            Sign above the line
          </Text>
        </View>
        <Signature path={path} />
      </View>
    </GestureDetector>
  )
}
