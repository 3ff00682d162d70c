import { listWeatherRequirements } from "@wythe/domain/calculators"

import { TemperatureDiagram } from "../../components/tools/diagrams/temperature-diagram"
import { createChoiceField, createNumberField, makeOptional } from "../fields"
import type { NumberField, Tool } from "../types"

const TEMPERATURE_OPTIONS = { min: -40, max: 135, suffix: "°F" }
const CONDITION_LABELS = { cold: "Cold weather", normal: "Normal", hot: "Hot weather" }

const AIR_TEMPERATURE = createNumberField(
  { name: "airTemperature", label: "Air now", defaultText: "35" },
  TEMPERATURE_OPTIONS,
)
const WIND_SPEED = makeOptional(
  createNumberField(
    { name: "windSpeed", label: "Wind", defaultText: "" },
    { min: 0, max: 100, suffix: "mph" },
  ),
  "Calm",
)
const WORK = createChoiceField(
  { name: "work", label: "Work", defaultValue: "ungrouted" },
  { ungrouted: "Not grouted", grouted: "Grouted" },
)
const DAILY_MEAN = createNumberField(
  { name: "dailyMean", label: "Forecast daily mean", defaultText: "35" },
  TEMPERATURE_OPTIONS,
)
const DAILY_LOW = createNumberField(
  { name: "dailyLow", label: "Forecast low", defaultText: "28" },
  TEMPERATURE_OPTIONS,
)

function getForecastField(work: typeof WORK.defaultValue): NumberField {
  return work === "grouted" ? DAILY_LOW : DAILY_MEAN
}

export const weatherTool: Tool = {
  id: "weather",
  title: "Weather",
  summary: "Cold and hot rules",
  icon: "thermometer",
  articleSlug: "cold-weather",
  listFields: ({ getChoice }) => [
    AIR_TEMPERATURE,
    WIND_SPEED,
    WORK,
    getForecastField(getChoice(WORK)),
  ],
  calculate({ getChoice, getNumber }) {
    const airTemperature = getNumber(AIR_TEMPERATURE)
    const windSpeedMph = getNumber(WIND_SPEED)
    const { condition, layingSteps, protectionSteps } = listWeatherRequirements({
      airTemperature,
      windSpeedMph,
      curingTemperature: getNumber(getForecastField(getChoice(WORK))),
      isGrouted: getChoice(WORK) === "grouted",
    })
    return {
      label: "Rules that apply",
      value: CONDITION_LABELS[condition],
      unit: "",
      checklists: [
        {
          title: "While laying",
          steps: layingSteps.length > 0 ? layingSteps : ["No special steps."],
        },
        { title: "Afterward", steps: [...protectionSteps, "Cover the tops of unfinished walls."] },
      ],
      basis: "From TMS 602. Laying follows the air, and cold protection follows the forecast.",
      diagram: <TemperatureDiagram temperature={airTemperature} windSpeedMph={windSpeedMph} />,
      articleSlug: condition === "hot" ? "hot-weather" : "cold-weather",
    }
  },
}
