import { extractLead } from "../src/extraction/extract-lead"
import {
  CASE_COMPANY,
  type FieldResult,
  readCases,
  SCORED_FIELDS,
  scoreExtraction,
} from "./extraction/cases"

function formatShare(results: FieldResult[], outcome: FieldResult["outcome"]): string {
  const count = results.filter((result) => result.outcome === outcome).length
  if (results.length === 0) return "no cases"
  return `${((100 * count) / results.length).toFixed(1)}% (${count}/${results.length})`
}

const [casesPath] = process.argv.slice(2)
if (!casesPath) {
  console.error("Usage: tsx scripts/evaluate-extraction.ts <cases.jsonl>")
  process.exit(2)
}

const results: (FieldResult & { id: string })[] = []
for (const labelledCase of readCases(casesPath)) {
  const extraction = await extractLead(labelledCase.text, CASE_COMPANY)
  for (const result of scoreExtraction(labelledCase, extraction))
    results.push({ ...result, id: labelledCase.id })
}

console.log("| Field | Correct | Correct where a value is expected | Wrongly filled |")
console.log("| --- | --- | --- | --- |")
for (const field of SCORED_FIELDS) {
  const fieldResults = results.filter((result) => result.field === field)
  const resultsWithValue = fieldResults.filter((result) => result.expected !== null)
  const cells = [
    field,
    formatShare(fieldResults, "correct"),
    formatShare(resultsWithValue, "correct"),
    formatShare(fieldResults, "wrong"),
  ]
  console.log(`| ${cells.join(" | ")} |`)
}
console.log(`\nWrongly filled, of all fields: ${formatShare(results, "wrong")}\n`)

for (const { id, field, outcome, expected, actual } of results) {
  if (outcome !== "correct")
    console.log(
      `${id} ${field} ${outcome}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
    )
}
