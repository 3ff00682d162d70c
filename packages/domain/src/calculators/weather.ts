import { WEATHER_LIMITS } from "../limits"

const { coldSteps, hotSteps, mortarTemperature, coldGroutTemperature } = WEATHER_LIMITS

export type WeatherInput = {
  airTemperature: number
  windSpeedMph: number
  /** The forecast daily mean, or the daily minimum when `isGrouted`. */
  curingTemperature: number
  isGrouted: boolean
}

export type WeatherResult = {
  condition: "cold" | "normal" | "hot"
  layingSteps: string[]
  protectionSteps: string[]
}

function isAboveHotStep(
  { airTemperature, windSpeedMph }: WeatherInput,
  step: { calm: number; windy: number },
): boolean {
  return airTemperature > (windSpeedMph > WEATHER_LIMITS.hotWindSpeedMph ? step.windy : step.calm)
}

function listColdLayingSteps({ airTemperature, windSpeedMph, isGrouted }: WeatherInput): string[] {
  if (airTemperature >= coldSteps.warmSandOrWater) return []
  const isFreezing = airTemperature < coldSteps.warmSandAndWater
  const steps = [
    `Warm the sand ${isFreezing ? "and" : "or"} the water for mortar at ${mortarTemperature.min} to ${mortarTemperature.max}°F. Heat neither past ${WEATHER_LIMITS.heatedMaterialTemperature.max}°F.`,
    `Lay no unit that is icy or colder than ${WEATHER_LIMITS.unitTemperature.min}°F.`,
  ]
  if (isFreezing) steps.push("Keep mortar from freezing on the board.")
  if (isFreezing && isGrouted)
    steps.push(`Place grout at ${coldGroutTemperature.min} to ${coldGroutTemperature.max}°F.`)
  if (airTemperature < coldSteps.heatSurfaces) {
    steps.push("Heat the masonry to 40°F while you lay it, and before grouting.")
    if (windSpeedMph > WEATHER_LIMITS.coldWindSpeedMph) steps.push("Put up wind breaks.")
  }
  if (airTemperature <= coldSteps.heatEnclosure)
    steps.push("Work inside an enclosure heated above 32°F.")
  return steps
}

function listColdProtectionSteps({ curingTemperature, isGrouted }: WeatherInput): string[] {
  const period = isGrouted ? "48 hours (24 if the grout has only Type III cement)" : "24 hours"
  if (curingTemperature <= coldSteps.heatEnclosure)
    return [`Hold new work above 32°F with a heated enclosure or blankets for ${period}.`]
  if (curingTemperature < coldSteps.heatSurfaces)
    return [`Cover new work completely with insulating blankets for ${period}.`]
  if (curingTemperature < coldSteps.warmSandOrWater)
    return ["Keep a weatherproof cover on new work for 24 hours."]
  return []
}

function listHotLayingSteps(input: WeatherInput): string[] {
  const steps = [
    `Keep mortar and grout at ${mortarTemperature.max}°F or cooler.`,
    "Keep the sand damp, and rinse the mixer and boards with cool water.",
    "Use mortar within 2 hours.",
  ]
  return isAboveHotStep(input, hotSteps.extreme)
    ? [...steps, "Shade the materials and the mixer, and mix with cool water."]
    : steps
}

/** Lists what TMS 602 asks for. Laying follows the air, and protection follows the forecast. */
export function listWeatherRequirements(input: WeatherInput): WeatherResult {
  const protectionSteps = listColdProtectionSteps(input)
  if (isAboveHotStep(input, hotSteps.hot)) {
    return {
      condition: "hot",
      layingSteps: listHotLayingSteps(input),
      protectionSteps: ["Mist new work three times a day for three days.", ...protectionSteps],
    }
  }
  const layingSteps = listColdLayingSteps(input)
  const isCold = layingSteps.length > 0 || protectionSteps.length > 0
  return { condition: isCold ? "cold" : "normal", layingSteps, protectionSteps }
}
