import { z } from "zod"

/** A signature is an SVG path of whole-number points in a box of this size. */
export const SIGNATURE_WIDTH = 600
export const SIGNATURE_HEIGHT = 300

const MAX_PATH_LENGTH = 40_000
const MIN_EXTENT = 30
const PATH_PATTERN = /^(?:M\d{1,3} \d{1,3}(?:L\d{1,3} \d{1,3})+)+$/

export type SignaturePoint = { x: number; y: number }

function formatPoint({ x, y }: SignaturePoint): string {
  const clampTo = (value: number, max: number): number =>
    Math.round(Math.min(Math.max(value, 0), max))
  return `${clampTo(x, SIGNATURE_WIDTH)} ${clampTo(y, SIGNATURE_HEIGHT)}`
}

/** A new stroke has a line of zero length, so that a tap draws a dot. */
export function startStroke(path: string, point: SignaturePoint): string {
  return `${path}M${formatPoint(point)}L${formatPoint(point)}`
}

export function extendStroke(path: string, point: SignaturePoint): string {
  const segment = `L${formatPoint(point)}`
  return path.endsWith(segment) ? path : path + segment
}

function listPoints(path: string): SignaturePoint[] {
  return Array.from(path.matchAll(/(\d+) (\d+)/g), ([, x, y]) => ({ x: Number(x), y: Number(y) }))
}

function isInsideBox(path: string): boolean {
  return listPoints(path).every(({ x, y }) => x <= SIGNATURE_WIDTH && y <= SIGNATURE_HEIGHT)
}

/** A stray touch of a glove is not a signature. */
function hasExtent(path: string): boolean {
  const [first, ...others] = listPoints(path)
  return others.some(({ x, y }) => first && Math.hypot(x - first.x, y - first.y) >= MIN_EXTENT)
}

export const signatureSchema = z
  .string()
  .max(MAX_PATH_LENGTH, {
    error: "This signature is too long. Clear it and sign again.",
    abort: true,
  })
  .regex(PATH_PATTERN, { error: "Sign in the box", abort: true })
  .refine((path) => isInsideBox(path) && hasExtent(path), "Sign in the box")
