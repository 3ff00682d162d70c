import type { ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

import { useMapPalette } from "../../hooks/map/use-map-palette"
import { listPinPaths, PIN_SIZE, type PinKind } from "./pin-shapes"

export function PinIcon({
  kind,
  isApproximate = false,
}: {
  kind: PinKind
  isApproximate?: boolean
}): ReactElement {
  const palette = useMapPalette()
  return (
    <Svg aria-hidden width={PIN_SIZE} height={PIN_SIZE}>
      {listPinPaths(kind, isApproximate, palette).map((path) => (
        <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  )
}
