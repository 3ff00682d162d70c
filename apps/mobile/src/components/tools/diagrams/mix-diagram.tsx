import { MORTAR_MIXES, type RepointingMortar } from "@wythe/domain/calculators"
import { formatFraction } from "@wythe/domain/measurements"
import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { useThemeColor } from "../../ui"
import { Diagram, DiagramLabel } from "./diagram"

const BUCKET = { left: 80, pitch: 23, width: 20, height: 28, taper: 3 }

/** Returns the outline of the lower `fraction` of the bucket at `index`. */
function createBucketPath(index: number, bottom: number, fraction: number): string {
  const spread = BUCKET.taper * fraction
  const rise = BUCKET.height * fraction
  const baseWidth = BUCKET.width - 2 * BUCKET.taper
  const x = BUCKET.left + index * BUCKET.pitch + BUCKET.taper
  return `M${x} ${bottom}l${-spread} ${-rise}h${baseWidth + 2 * spread}l${-spread} ${rise}z`
}

function BucketRow({
  name,
  partCount,
  bottom,
}: {
  name: string
  partCount: number
  bottom: number
}): ReactElement {
  const brand = useThemeColor("brand")
  const indexes = Array.from({ length: Math.ceil(partCount) }, (_, index) => index)
  return (
    <>
      <DiagramLabel
        x={0}
        y={bottom - 9}
        anchor="start"
        color="foreground"
        text={`${formatFraction(partCount)} ${name}`}
      />
      <Path
        fill={brand}
        d={indexes
          .map((index) => createBucketPath(index, bottom, Math.min(1, partCount - index)))
          .join("")}
      />
      <Path
        fill="none"
        stroke={brand}
        strokeWidth={1.5}
        strokeLinejoin="round"
        d={indexes.map((index) => createBucketPath(index, bottom, 1)).join("")}
      />
    </>
  )
}

/** Draws one bucket for each part of the mix. */
export function MixDiagram({ type }: { type: RepointingMortar }): ReactElement {
  const { cement, lime, sand } =
    type === "lime" ? { cement: 0, lime: 1, sand: 3 } : { cement: 1, ...MORTAR_MIXES[type] }
  return (
    <Diagram>
      <BucketRow name="cement" partCount={cement} bottom={42} />
      <BucketRow name="lime" partCount={lime} bottom={86} />
      <BucketRow name="sand" partCount={sand} bottom={130} />
    </Diagram>
  )
}
