import { INCHES_PER_FOOT as FOOT } from "../measurements"

/** Both ends are included. Lengths are in inches and temperatures in °F, unless a name says otherwise. */
export type Limit = { readonly min?: number; readonly max?: number }

// Absorbs the floating-point error of a unit conversion, such as 12.7 mm to ½ in.
const EPSILON = 1e-9

export function isWithinLimit(value: number, { min = -Infinity, max = Infinity }: Limit): boolean {
  return value >= min - EPSILON && value <= max + EPSILON
}

export const STANDARD_JOINT_WIDTH = 3 / 8

/** TMS 602. */
export const TOLERANCE_LIMITS = {
  bedJoint: { min: STANDARD_JOINT_WIDTH - 1 / 8, max: STANDARD_JOINT_WIDTH + 1 / 8 },
  headJoint: { min: STANDARD_JOINT_WIDTH - 1 / 4, max: STANDARD_JOINT_WIDTH + 3 / 8 },
  firstBedJoint: { min: 1 / 4, max: 3 / 4 },
  levelIn10Feet: { max: 1 / 4 },
  plumbIn10Feet: { max: 1 / 4 },
  lineIn10Feet: { max: 1 / 4 },
  locationIn20Feet: { max: 1 / 2 },
} as const

/** TMS 602. */
export const REINFORCEMENT_LIMITS = {
  spacingError: { max: 2 },
  jointWireLap: { min: 6 },
} as const

/** TMS 602. */
export const WEATHER_LIMITS = {
  /** Each cold-weather step applies below its air temperature, in addition to the earlier steps. */
  coldSteps: { warmSandOrWater: 40, warmSandAndWater: 32, heatSurfaces: 25, heatEnclosure: 20 },
  coldWindSpeedMph: 15,
  /** Each hot-weather step applies above `calm`, or above `windy` with wind over `hotWindSpeedMph`. */
  hotSteps: { hot: { calm: 100, windy: 90 }, extreme: { calm: 115, windy: 105 } },
  hotWindSpeedMph: 8,
  unitTemperature: { min: 20 },
  heatedMaterialTemperature: { max: 140 },
  mortarTemperature: { min: 40, max: 120 },
  coldGroutTemperature: { min: 70, max: 120 },
  coverOverhang: { min: 2 * FOOT },
} as const

/** TMS 602 and ASTM C476. */
export const GROUT_LIMITS = {
  finProjection: { max: 1 / 2 },
  slump: { min: 8, max: 11 },
  pourHeight: { max: 24 * FOOT },
  liftHeight: { max: 5 * FOOT + 4 },
  highLiftHeight: { max: 12 * FOOT + 8 },
} as const

/** TMS 402 and IRC R703.8. The vertical tie spacing is the IRC's, which is the stricter. */
export const VENEER_LIMITS = {
  tieHorizontalSpacing: { max: 32 },
  tieVerticalSpacing: { max: 24 },
  tieAreaSquareFeet: { max: 2.67 },
  tieDistanceFromOpening: { max: 12 },
  tieEmbedment: { min: 1.5 },
  airSpace: { min: 1, max: 4.5 },
  flashingUpturn: { min: 8 },
  flashingLap: { min: 6 },
  endDamHeight: { min: 1 },
  weepSpacing: { max: 33 },
  lintelBearing: { min: 4 },
} as const

/** BIA Technical Note 18A and CMHA TEK 10-2. */
export const MOVEMENT_JOINT_LIMITS = {
  brickSpacing: { max: 25 * FOOT },
  blockSpacing: { max: 25 * FOOT + 4 },
  shelfAngleGap: { min: 1 / 4 },
} as const

/** IRC R1003 and ASTM C1283. */
export const CHIMNEY_LIMITS = {
  heightAboveRoof: { min: 3 * FOOT },
  heightAboveNearbyParts: { min: 2 * FOOT },
  nearbyDistance: 10 * FOOT,
  wallThickness: { min: 4 },
  crownThickness: { min: 2 },
  crownOverhang: { min: 2 },
  widthWithoutCricket: { max: 30 },
} as const

/** IRC R311.7. */
export const STEP_LIMITS = {
  riserHeight: { max: 7.75 },
  riserVariation: { max: 3 / 8 },
  treadDepth: { min: 10 },
  slopePercent: { max: 2 },
  riserCountWithoutHandrail: { max: 3 },
} as const

/** NPS Preservation Brief 2. */
export const REPOINTING_LIMITS = {
  depthInJointWidths: { min: 2, max: 2.5 },
  standardJointDepth: { min: 2 * STANDARD_JOINT_WIDTH },
  layerThickness: { max: 1 / 4 },
  wallTemperature: { min: 40, max: 95 },
} as const

/** OSHA 1926.451. */
export const SCAFFOLD_LIMITS = {
  platformWidth: { min: 18 },
  topRailHeight: { min: 38, max: 45 },
} as const

/** BRE Digest 251, in millimeters. */
export const CRACK_WIDTH_LIMITS_MM = {
  visible: { min: 0.1 },
  fine: { max: 1 },
  moderate: { max: 5 },
  wide: { max: 15 },
  severe: { max: 25 },
} as const
