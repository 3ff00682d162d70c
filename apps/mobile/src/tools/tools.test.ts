import { findArticle } from "../library/catalog"
import { findTool, TOOLS } from "./catalog"
import { evaluateTool } from "./evaluate"
import { formatCalculation } from "./format"

const EDGE_TEXTS = ["", "0", "-1", "0.0001", "1/16", "1", "24", "200", "1000", "1e9", "abc"]

function describeTool(tool, inputs) {
  const { fields, result } = evaluateTool(tool, inputs)
  return result && formatCalculation({ title: tool.title, fields, inputs, result })
}

function listEdgeInputs(tool) {
  const { fields } = evaluateTool(tool, {})
  const choices = fields
    .filter((field) => field.kind === "choice")
    .flatMap((field) => field.options.map(({ value }) => ({ [field.name]: String(value) })))
  return [{}, ...choices].flatMap((choice) =>
    evaluateTool(tool, choice).fields.flatMap((field) =>
      EDGE_TEXTS.map((text) => ({ ...choice, [field.name]: text })),
    ),
  )
}

test.each(TOOLS)("$id gives a message or finite numbers for edge inputs", (tool) => {
  const texts = listEdgeInputs(tool).map((inputs) => describeTool(tool, inputs) ?? "")

  expect(texts.filter((text) => /NaN|∞|Infinity|undefined/.test(text))).toEqual([])
})

test("links tools only to articles that exist", () => {
  expect(TOOLS.filter(({ articleSlug }) => articleSlug && !findArticle(articleSlug))).toEqual([])
})

test.each([
  ["brick", { openings: "21" }, "Before waste, at 6.75 per sq ft: 1,209"],
  ["mortar", { unitCount: "360", size: "block", coverage: "trade80" }, "Mortar: 23 bags"],
  ["mortar", { mix: "site", type: "S" }, "Hydrated lime, 50 lb: 2 bags"],
  ["grout", { length: "40", height: "8" }, "cu ft each: 45"],
  ["repointing", { depth: "1/2" }, "Cut back at least ¾ in."],
  ["converter", { dimension: "temperature", temperatureAmount: "-40" }, "converter: -40 °C"],
  ["converter", { lengthFrom: "3", lengthAmount: "254" }, "On a tape: 10 in."],
  ["coursing", { height: `8' 1"` }, "Gain 1 in. across the bed joints."],
  ["coursing", { direction: "height", courseCount: "9" }, "Coursing: 2 ft"],
  ["mortar-type", { job: "repointing", hardness: "soft", exposure: "sheltered" }, "Lime mortar"],
  ["weather", { work: "grouted", dailyLow: "22" }, "blankets for 48 hours"],
  ["chimney", { builtHeight: "5" }, "Too short. Add 2 ft"],
  ["steps", { riserCount: "3" }, "Risers are over the limit of 7¾ in."],
  ["crack", { unit: "mm", widthMillimeters: "5" }, "Category 2"],
])("%s with %j says %j", (toolId, inputs, expectedText) => {
  expect(describeTool(findTool(toolId), inputs)).toContain(expectedText)
})

test.each([
  ["brick", { openings: "200" }, { openings: "Enter less than the wall’s 200 sq ft" }],
  ["grout", { bondBeams: "16" }, { bondBeams: "The wall has only 15 courses" }],
  ["steps", { riserCount: "2.5" }, { riserCount: "Enter a whole number" }],
])("%s refuses %j at the field", (toolId, inputs, errors) => {
  expect(evaluateTool(findTool(toolId), inputs)).toMatchObject({ errors, result: null })
})
