import { randomUUID } from "node:crypto"

import { beforeAll, beforeEach, describe, expect, test } from "vitest"

import { createAddressCsv, importAddressFile } from "../../test/addresses"
import { createAuthenticatedClient, requireSuccess, type TestClient } from "../../test/client"
import { createProperty } from "../../test/records"

const PIN = { lat: 39.95, lng: -75.35, locationPrecision: "pin" }

let client: TestClient

beforeAll(() =>
  importAddressFile(
    createAddressCsv(
      "-75.3900,39.9200,10,Elm St,,Media,,PA,19063,,",
      "-75.3910,39.9210,20,Elm St,,Media,,PA,19063,,",
    ),
  ),
)

beforeEach(async () => {
  client = await createAuthenticatedClient("field")
})

function changeProperty(id: string, changes: object) {
  return requireSuccess(client.patch(`/properties/${id}`, changes))
}

describe("a property created without a position", () => {
  test.each(["10 elm street media pa", "10 Elm St Apt 2, 19063"])(
    "takes the imported point of %s",
    async (address) => {
      const property = await createProperty(client, { address })

      expect(property).toMatchObject({ lat: 39.92, lng: -75.39, locationPrecision: "address" })
    },
  )

  test("is interpolated between imported neighbors", async () => {
    const property = await createProperty(client, { address: "14 Elm St, Media, PA 19063" })

    expect(property).toMatchObject({ lat: expect.closeTo(39.9204, 6), locationPrecision: "street" })
  })

  test("is interpolated between the company's own pins", async () => {
    await createProperty(client, { address: "2 Kiln Road, Media, PA 19063", ...PIN, lat: 39.95 })
    await createProperty(client, { address: "6 Kiln Road, Media, PA 19063", ...PIN, lat: 39.952 })

    const property = await createProperty(client, { address: "4 Kiln Rd" })

    expect(property).toMatchObject({ lat: expect.closeTo(39.951, 6), locationPrecision: "street" })
  })

  test("is not placed by another company's pins", async () => {
    await createProperty(await createAuthenticatedClient("field"), {
      address: "2 Kiln Road, Media, PA 19063",
      ...PIN,
    })

    const property = await createProperty(client, { address: "2 Kiln Road, Media, PA 19063" })

    expect(property.locationPrecision).toBe("postalCode")
  })

  test("is not placed on a street of the same name in another town", async () => {
    const property = await createProperty(client, { address: "10 Elm St, Denver, CO 80202" })

    expect(property).toMatchObject({
      lng: expect.closeTo(-105, 1),
      locationPrecision: "postalCode",
    })
  })

  test("takes its town's center, but no ZIP code, when none was typed", async () => {
    const property = await createProperty(client, { address: "5 Kiln Road, Denver, CO" })

    expect(property).toMatchObject({ postalCode: null, locationPrecision: "postalCode" })
  })

  test("has none when the address does not say where it is", async () => {
    const property = await createProperty(client, { address: "10 Elm St" })

    expect(property).toMatchObject({ lat: null, lng: null, locationPrecision: null })
  })
})

describe("a second entry of an address", () => {
  test("merges although it omits the town", async () => {
    const property = await createProperty(client, { address: "5 Kiln Road, Media, PA 19063" })

    expect((await createProperty(client, { address: "5 kiln rd" })).id).toBe(property.id)
  })

  test("merges when two spellings arrive at once", async () => {
    const addresses = ["5 Kiln Road, Media, PA 19063", "5 kiln rd media", "5 Kiln Rd 19063"]

    const results = await Promise.all(
      addresses.map((address) => createProperty(client, { address })),
    )

    expect(new Set(results.map((property) => property.id)).size).toBe(1)
  })

  test("adds the town that the first one lacked", async () => {
    await createProperty(client, { address: "10 Elm St" })

    const property = await createProperty(client, { address: "10 Elm St, Media, PA 19063" })

    expect(property).toMatchObject({
      address: "10 Elm St, Media, PA 19063",
      locationPrecision: "address",
    })
  })

  test("replaces a less precise position", async () => {
    await createProperty(client)

    expect(await createProperty(client, PIN)).toMatchObject(PIN)
  })

  test("keeps a more precise position", async () => {
    await createProperty(client, PIN)

    expect(
      await createProperty(client, { lat: 1, lng: 1, locationPrecision: "address" }),
    ).toMatchObject(PIN)
  })
})

describe("a changed property", () => {
  test("moves to its new address", async () => {
    const { id } = await createProperty(client, PIN)

    const property = await changeProperty(id, { address: "20 Elm St, Media, PA 19063" })

    expect(property).toMatchObject({ lat: 39.921, locationPrecision: "address" })
  })

  test("loses its position when the new address has none", async () => {
    const { id } = await createProperty(client, PIN)

    expect(await changeProperty(id, { address: "The old mill" })).toMatchObject({
      lat: null,
      locationPrecision: null,
    })
  })

  test("keeps its pin when only the unit changes", async () => {
    const { id } = await createProperty(client, PIN)

    expect(
      await changeProperty(id, { address: "418 Orchard Ln Apt 2, Media, PA 19063" }),
    ).toMatchObject(PIN)
  })

  test("records coordinates alone as a pin", async () => {
    const { id } = await createProperty(client)

    expect(await changeProperty(id, { lat: PIN.lat, lng: PIN.lng })).toMatchObject(PIN)
  })

  test("returns to the server's estimate when its pin is cleared", async () => {
    const { id } = await createProperty(client, { address: "10 Elm St, Media, PA 19063", ...PIN })

    expect(await changeProperty(id, { lat: null, lng: null })).toMatchObject({
      lat: 39.92,
      locationPrecision: "address",
    })
  })
})

test("refuses a latitude without a longitude", async () => {
  const response = await client.post("/properties", {
    id: randomUUID(),
    address: "10 Elm St",
    lat: 40,
  })

  expect(response.body).toMatchObject({ code: "validation_failed", errors: [{ path: "lng" }] })
})
