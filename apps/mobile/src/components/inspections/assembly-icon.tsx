import type { AssemblyKind } from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

import { useThemeColor } from "../ui"

// Drawn on a 32-unit grid in Feather's line style: no icon font has a lintel or a parapet.
const PATHS: Record<AssemblyKind, string> = {
  wall: "M3 6h26v20H3z M3 11h26 M3 16h26 M3 21h26 M11.5 6v5 M20.5 6v5 M7 11v5 M16 11v5 M25 11v5 M11.5 16v5 M20.5 16v5 M7 21v5 M16 21v5 M25 21v5",
  chimney: "M13 7V3h6v4 M8 7h16v4H8z M10 11v14.3 M22 11v10 M10 16h12 M16 11v5 M3 27.5l26-8.7",
  steps: "M3 27v-7h8v-7h8V6h10v21z M11 20h18 M19 13h10",
  foundation:
    "M6 15v-4l10-8 10 8v4 M2 15h28 M6 15v13h20V15 M6 21.5h20 M16 15v6.5 M11 21.5V28 M21 21.5V28",
  lintel:
    "M4 28V16a12 12 0 0 1 24 0v12h-6V16a6 6 0 0 0-12 0v12z M16 4v6 M7.5 7.5l4.3 4.3 M24.5 7.5l-4.3 4.3 M4 18h6 M22 18h6",
  coping:
    "M3 13v-3l13-4 13 4v3z M7 13v15 M25 13v15 M7 18.5h18 M7 24h18 M16 13v5.5 M12 18.5V24 M20 18.5V24",
  veneer: "M5 4h9v24H5z M5 10h9 M5 16h9 M5 22h9 M22 4h5v24h-5z M14 10h8 M14 22h8",
  blockWall: "M3 15h26v11H3z M3 15l4-9h18l4 9 M9.5 10.5h4 M18.5 10.5h4",
  retainingWall:
    "M11 27l2-19h7v19 M2 27h28 M12.3 14.3H20 M11.7 20.6H20 M20 11l10-4 M24 16l4-1.6 M24 22l4-1.6",
  stone: "M3 6h26v20H3z M3 14l9 2 3-10 M12 16l6 2 11-5 M22 6l1 9.7 M18 18l2 8 M9 15.3L8 26",
  pier: "M8 4h16v4H8z M11 8v16 M21 8v16 M8 24h16v4H8z M11 13.3h10 M11 18.6h10",
  fireplace:
    "M2 5h28v4H2z M4 9v19h24V9 M9 28V17a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v11 M16 19c-4.5 4-2.5 6.5 0 6.5s4.5-2.5 0-6.5z",
}

export function AssemblyIcon({
  assemblyKind,
  size,
}: {
  assemblyKind: AssemblyKind
  size: number
}): ReactElement {
  const color = useThemeColor("foreground")
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path
        d={PATHS[assemblyKind]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}
