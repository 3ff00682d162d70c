import { randomUUID } from "node:crypto"

import { expect, test } from "vitest"

import { createAuthenticatedClient } from "../../test/client"
import { createProperty } from "../../test/records"

test("takes the postal code from the typed address", async () => {
  const client = await createAuthenticatedClient("field")

  const property = await createProperty(client, { address: "418 Orchard Lane, Media, PA 19063" })

  expect(property.postalCode).toBe("19063")
})

test("gives one property to two devices that add two spellings of an address at once", async () => {
  const client = await createAuthenticatedClient("field")

  const [first, second] = await Promise.all([
    createProperty(client, { address: "418 Orchard Lane, Media, PA 19063" }),
    createProperty(client, { address: "418 orchard ln, media, pa 19063" }),
  ])

  expect(second.id).toBe(first.id)
})

test("opens the existing property by the id of a merged one", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)
  const aliasId = randomUUID()
  await createProperty(client, { id: aliasId })

  const response = await client.get(`/properties/${aliasId}`)

  expect(response.body.id).toBe(property.id)
})

test("refuses to change an address to that of another property", async () => {
  const client = await createAuthenticatedClient("field")
  const { address } = await createProperty(client)
  const property = await createProperty(client, { address: "1 Elm Street" })

  const response = await client.patch(`/properties/${property.id}`, { address })

  expect(response.body).toMatchObject({ status: 409, code: "address_taken" })
})

test("refuses an address without a street name", async () => {
  const client = await createAuthenticatedClient("field")

  const response = await client.post("/properties", { id: randomUUID(), address: "418" })

  expect(response.body.errors).toEqual([{ path: "address", message: "Enter the street address" }])
})
