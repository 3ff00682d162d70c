import type { MapPalette, MapPin } from "../map-types"
import { listPinPaths, PIN_KINDS, PIN_SHAPES, PIN_SIZE, type PinKind } from "../pin-shapes"

/** What a marker shows. Two markers with equal appearances are interchangeable. */
export type MarkerAppearance = {
  accessibleName: string
  className: string
  markup: string
  label: string
}

const compactNumberFormat = new Intl.NumberFormat("en-US", { notation: "compact" })

export function describePin(pin: MapPin, palette: MapPalette): Omit<MarkerAppearance, "label"> {
  const [, , , kind, isApproximate, streetLine] = pin
  const paths = listPinPaths(kind, isApproximate, palette).map(
    ({ d, fill, stroke, strokeWidth, strokeDasharray = "none" }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`,
  )
  return {
    accessibleName: `${streetLine}, ${PIN_SHAPES[kind].label}${isApproximate ? ", approximate position" : ""}`,
    className: isApproximate ? "map-marker is-approximate" : "map-marker",
    markup: `<svg width="${PIN_SIZE}" height="${PIN_SIZE}" aria-hidden="true">${paths.join("")}</svg>`,
  }
}

/** A cluster's ring is divided among the outcomes of its pins. */
export function describeCluster(
  pins: MapPin[],
  palette: MapPalette,
): Omit<MarkerAppearance, "label"> {
  const countsByKind = new Map<PinKind, number>()
  for (const [, , , kind] of pins) countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1)
  let startPercent = 0
  const stops = PIN_KINDS.map((kind) => {
    const endPercent = startPercent + (100 * (countsByKind.get(kind) ?? 0)) / pins.length
    const stop = `${palette[PIN_SHAPES[kind].color]} ${startPercent}% ${endPercent}%`
    startPercent = endPercent
    return stop
  })
  const count = compactNumberFormat.format(pins.length)
  const isApproximate = pins.every(([, , , , isPinApproximate]) => isPinApproximate)
  return {
    accessibleName: `${pins.length.toLocaleString("en-US")} properties${isApproximate ? ", approximate positions" : ""}`,
    className: isApproximate ? "map-marker is-approximate" : "map-marker",
    markup: `<span class="map-cluster" data-length="${count.length}" style="background: conic-gradient(${stops.join(", ")})"><b>${count}</b></span>`,
  }
}

/** `markup` holds no text of a user. The label does, so it is added as text. */
export function createMarkerContent({ markup, label }: MarkerAppearance): HTMLElement {
  const content = document.createElement("span")
  content.innerHTML = markup
  if (label) {
    const labelElement = content.appendChild(document.createElement("span"))
    labelElement.className = "map-label"
    labelElement.textContent = label
  }
  return content
}
