import { gzipSync } from "node:zlib"

import { beforeAll, expect, test } from "vitest"

import { createAddressCsv, importAddressFile, searchAddresses } from "../../test/addresses"
import { createAuthenticatedClient, type TestClient } from "../../test/client"
import { runInCompany } from "../db/company-context"
import { addressPoints, addressSources } from "./tables"

let client: TestClient

beforeAll(async () => {
  client = await createAuthenticatedClient("field")
})

function createLine(street: string, { number = "12", locality = "Media,,PA,19063" } = {}) {
  return `-75.39,39.92,${number},${street},,${locality},,`
}

function createFeatureLine(street: string) {
  return JSON.stringify({
    type: "Feature",
    properties: { number: "12", street, unit: "", city: "Media", region: "PA", postcode: "19063" },
    geometry: { type: "Point", coordinates: [-75.39, 39.92] },
  })
}

test.each([
  ["CSV", "Alder", createAddressCsv(createLine("Alder St"))],
  ["gzipped CSV", "Birch", gzipSync(createAddressCsv(createLine("Birch St")))],
  ["GeoJSON lines", "Cedar", createFeatureLine("Cedar St")],
  ["gzipped GeoJSON lines", "Dogwood", gzipSync(`${createFeatureLine("Dogwood St")}\n`)],
  [
    "CSV from a spreadsheet",
    "Fern",
    `\uFEFF${createAddressCsv(createLine('"Fern St"')).replace("\n", "\r\n")}\r\n\r\n`,
  ],
  ["CSV with semicolons", "Garnet", createAddressCsv(createLine("Garnet St")).replaceAll(",", ";")],
  [
    "upper case and double spaces",
    "Hickory",
    createAddressCsv(createLine("HICKORY  ST", { locality: "MEDIA,,pa,19063-1200" })),
  ],
  [
    "rows with only a ZIP code",
    "Juniper",
    createAddressCsv(createLine("Juniper St", { locality: ",,,19063" })),
  ],
])("imports %s", async (_format, streetName, content) => {
  await importAddressFile(content)

  expect(await searchAddresses(client, `12 ${streetName}`)).toEqual([
    `12 ${streetName} St, Media, PA 19063`,
  ])
})

test("restores the leading zero of a ZIP code", async () => {
  await importAddressFile(createAddressCsv(createLine("Kenmore St", { locality: ",,,2139" })))

  expect(await searchAddresses(client, "12 Kenmore")).toEqual([
    "12 Kenmore St, Cambridge, MA 02139",
  ])
})

test("gives rows without a locality the default town", async () => {
  await importAddressFile(createAddressCsv(createLine("Laurel St", { locality: ",,," })), {
    defaultCity: "Media",
    defaultState: "PA",
  })

  expect(await searchAddresses(client, "12 Laurel")).toEqual(["12 Laurel St, Media, PA"])
})

test("counts skipped rows by cause", async () => {
  const report = await importAddressFile(
    createAddressCsv(
      createLine("Maple St"),
      createLine("Maple Street"),
      createLine("Maple St", { number: "" }),
      createLine("Maple St", { number: "REAR" }),
      createLine(""),
      ",,14,Maple St,,Media,,PA,19063,,",
      '"-75.39,39.92,16,Maple St',
      createLine("Maple St", { number: "18" }),
    ),
  )

  expect(report).toMatchObject({
    importedCount: 2,
    streetCount: 1,
    skippedCounts: {
      duplicate: 1,
      missingHouseNumber: 1,
      invalidHouseNumber: 1,
      invalidStreet: 1,
      invalidCoordinates: 1,
      unreadableRow: 1,
    },
  })
})

test.each([{ states: ["PA"] }, { postalCodePrefixes: ["190"] }])(
  "skips rows outside the filter %j",
  async (filter) => {
    const content = createAddressCsv(
      createLine("Nassau St"),
      createLine("Nassau St", { locality: "Princeton,,NJ,08540" }),
    )

    const report = await importAddressFile(content, filter)

    expect(report).toMatchObject({ importedCount: 1, skippedCounts: { outsideFilter: 1 } })
  },
)

test("keeps a street whole across batches", async () => {
  const lines = Array.from({ length: 5001 }, (_value, index) =>
    createLine("Oakmont St", { number: String(index + 1) }),
  )

  const report = await importAddressFile(createAddressCsv(...lines))

  expect(report).toMatchObject({ importedCount: 5001, streetCount: 1 })
})

test("replaces an earlier import of the same source", async () => {
  await importAddressFile(createAddressCsv(createLine("Poplar St")), { sourceName: "replaced" })

  await importAddressFile(createAddressCsv(createLine("Poplar Ave")), { sourceName: "replaced" })

  expect(await searchAddresses(client, "12 Poplar")).toEqual(["12 Poplar Ave, Media, PA 19063"])
})

test("keeps the earlier import when the new file is cut off", async () => {
  await importAddressFile(createAddressCsv(createLine("Quince St")), { sourceName: "kept" })
  const truncatedFile = gzipSync(createAddressCsv(createLine("Quince Ave"))).subarray(0, -12)

  await expect(importAddressFile(truncatedFile, { sourceName: "kept" })).rejects.toThrow(
    "damaged or incomplete",
  )

  expect(await searchAddresses(client, "12 Quince")).toEqual(["12 Quince St, Media, PA 19063"])
})

test.each([
  ["name,phone\nAnn,555", "no LON, LAT, NUMBER, STREET column"],
  ["", "No row could be imported"],
])("refuses the file %j and names the cause", async (content, expectedMessage) => {
  await expect(importAddressFile(content)).rejects.toThrow(expectedMessage)
})

test("lets no company delete imported addresses", async () => {
  await importAddressFile(createAddressCsv(createLine("Redwood St")))

  await runInCompany(
    client.server.dependencies.database,
    client.member.companyId,
    async ({ transaction }) => {
      await transaction.delete(addressPoints)
      await transaction.delete(addressSources)
    },
  )

  expect(await searchAddresses(client, "12 Redwood")).toHaveLength(1)
})
