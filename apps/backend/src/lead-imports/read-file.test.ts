import { expect, test } from "vitest"

import { createCsv, readImportFixture } from "../../test/lead-imports"
import expectedResults from "./fixtures/expected.json"
import { listPhoneNumbers } from "./phone-cell"
import { planImport } from "./service"

const ANA = { name: "Ana Peña", phoneE164: "+16105550101" }
const BO = { name: "Bo Li", phoneE164: "+16105550102" }

function planText(text: string) {
  return planImport(Buffer.from(text))
}

test.each(Object.entries(expectedResults))("reads %s", async (fileName, expected) => {
  const { rowLeads, rowResults } = await planImport(await readImportFixture(fileName))

  const rejectedRows = rowResults.filter(({ status }) => status === "rejected")
  expect({
    createdLeads: rowLeads.map(({ name, phoneE164 }) => ({ name, phone: phoneE164 })),
    duplicateCount: rowResults.filter(({ status }) => status === "duplicate").length,
    rejectedCount: rejectedRows.length,
    rejectedCauses: rejectedRows.map(({ cause }) => cause),
  }).toEqual(expected)
})

test.each([
  [
    "title rows above semicolons",
    "Customers, all\n\nName;Phone\nAna Peña;6105550101\nBo Li;6105550102",
  ],
  [
    "a title row with the company's phone",
    "Keystone,215-555-0100\nName,Phone\nAna Peña,6105550101\nBo Li,6105550102",
  ],
  ["a total row", "Name,Phone,Quote\nAna Peña,6105550101,10\nBo Li,6105550102,20\nTotal,,30"],
  ["a dated footer", "Name,Phone\nAna Peña,6105550101\nBo Li,6105550102\n\nAs of March 16 2026"],
  ["mixed line endings", "Name,Phone\r\nAna Peña,6105550101\rBo Li,6105550102\n"],
  ["a repeated header", "Name,Phone\nAna Peña,6105550101\nName,Phone\nBo Li,6105550102"],
  ["a stray NUL character", "Name,Phone\nAna\0 Peña,6105550101\nBo Li,6105550102"],
  ["no header", "Ana Peña,6105550101\nBo Li,6105550102"],
  ["unknown headers", "Nombre|Teléfono\nAna Peña|6105550101\nBo Li|6105550102"],
  ["the export's apostrophes", "name,phoneE164\nAna Peña,'+16105550101\nBo Li,'+16105550102"],
  [
    "a fax label before a number",
    "Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Value\nAna Peña,Home Fax,6105550199,6105550101\nBo Li,Home,6105550102",
  ],
])("reads a file with %s like a clean one", async (_variant, text) => {
  expect((await planText(text)).rowResults).toMatchObject([ANA, BO])
})

test.each([
  ["610/555-0101", ["+16105550101"]],
  ["610-555-0101 610-555-0102", ["+16105550101", "+16105550102"]],
  ["610-555-0101 or 610-555-0102", ["+16105550101", "+16105550102"]],
  ["Fax: 610-555-0199 Phone: 610-555-0101", ["+16105550101"]],
  ["610-555-0199 (fax), 610-555-0101", ["+16105550101"]],
  ["6105550101.0", ["+16105550101"]],
  ["610555010.0", []],
  ["555-0136 x215", []],
  ["555-0136 / 215", []],
  ["6,1055501E+09", []],
])("finds in the cell %j the numbers %j", (cell, expected) => {
  expect(listPhoneNumbers(cell)).toEqual(expected)
})

test("numbers rows as a spreadsheet does", async () => {
  const { rowResults } = await planText(
    'Title\nName,Phone,Notes\nAna,6105550101,"one\ntwo"\n\nBo,6105550102',
  )

  expect(rowResults.map(({ rowNumber }) => rowNumber)).toEqual([3, 5])
})

test("reports a last row that has only a name", async () => {
  const { rowResults } = await planText("Name,Phone\nAna Peña,6105550101\n\nTotal Wine")

  expect(rowResults[1]).toMatchObject({ name: "Total Wine", cause: "phone_missing" })
})

test("does not let a rejected row claim its phone number", async () => {
  const { rowResults } = await planText("Name,Phone\n,6105550101\nAna Peña,6105550101")

  expect(rowResults.map(({ status }) => status)).toEqual(["rejected", "created"])
})

test.each([
  ["jobber-clients.csv", 0, "31 Murray Pl, Princeton, NJ 08540"],
  ["google-contacts.csv", 0, "12 Idlewild Ln, Media, PA 19063"],
  ["outlook.csv", 0, "140 Hopkins Ave, Haddonfield, NJ 08033"],
  ["quickbooks-customer-list.csv", 0, "220 Wickford Rd, Havertown PA 19083"],
  ["excel-windows-1252.csv", 0, "18 Frazer Ave, Collingswood, NJ 08108"],
])("joins the address in %s", async (fileName, leadIndex, expected) => {
  const { rowLeads } = await planImport(await readImportFixture(fileName))

  expect(rowLeads[leadIndex]?.address).toBe(expected)
})

test("takes no part of the billing address for the job's", async () => {
  const { rowLeads } = await planText(
    "Name,Phone,Billing Street,Billing City,Service Street,Service City\nAna,6105550101,1 Bank St,Camden,9 Elm St,",
  )

  expect(rowLeads[0]?.address).toBe("9 Elm St")
})

test("restores a ZIP code that was saved as a decimal number", async () => {
  const { rowLeads } = await planText("Name,Phone,Street,ZIP\nAna,6105550101,9 Elm St,8034.0")

  expect(rowLeads[0]?.address).toBe("9 Elm St, 08034")
})

test("accepts exactly 5,000 rows", async () => {
  expect((await planText(createCsv(5000))).rowLeads).toHaveLength(5000)
})

test.each([
  ["5,001 rows", createCsv(5001), "import_too_many_rows"],
  ["201 columns", `Name,Phone${",x".repeat(199)}\nAna,6105550101`, "import_too_many_columns"],
  ["no content", "", "import_empty"],
  ["only a header", "Name,Phone\n", "import_empty"],
  ["a PDF's content", "%PDF-1.7\nName,Phone", "import_not_csv"],
])("refuses a file with %s", async (_problem, text, code) => {
  await expect(planText(text)).rejects.toMatchObject({ code })
})

test("names the row of an unclosed quotation mark", async () => {
  await expect(
    planText('Name,Phone\nAna,6105550101\n"Bo,6105550102\nCy,6105550103'),
  ).rejects.toThrow(/^Row 3 /)
})
