import { randomUUID } from "node:crypto"

import { expect, test } from "vitest"

import { createAuthenticatedClient, requireSuccess, type TestClient } from "../../test/client"
import { createProperty } from "../../test/records"

function logVisit(
  client: TestClient,
  propertyId: string,
  fields: object,
  headers?: Record<string, string>,
) {
  return requireSuccess(
    client.post(`/properties/${propertyId}/visits`, { id: randomUUID(), ...fields }, headers),
  )
}

const getProperty = (client: TestClient, id: string) =>
  requireSuccess(client.get(`/properties/${id}`))

test("adds the visit to the property's history", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)

  await logVisit(client, property.id, { outcome: "interested", note: "Asked about the chimney" })

  expect((await getProperty(client, property.id)).visits).toMatchObject([
    { outcome: "interested", note: "Asked about the chimney", createdBy: client.userId },
  ])
})

test("keeps the later outcome when an earlier offline visit arrives last", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)
  await logVisit(client, property.id, { outcome: "interested" })

  await logVisit(
    client,
    property.id,
    { outcome: "noAnswer" },
    { "X-Edited-At": "2027-01-10T12:00:00Z", "X-Sent-At": "2027-01-11T12:00:00Z" },
  )

  expect((await getProperty(client, property.id)).lastVisitOutcome).toBe("interested")
})

test("logs a visit once when its id is sent again", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)
  const visit = { id: randomUUID(), outcome: "noAnswer" }
  await logVisit(client, property.id, visit)

  await logVisit(client, property.id, visit)

  expect((await getProperty(client, property.id)).visits).toHaveLength(1)
})

test("logs a visit to a merged property on the one that remains", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)
  const aliasId = randomUUID()
  await createProperty(client, { id: aliasId })

  await logVisit(client, aliasId, { outcome: "noAnswer" })

  expect((await getProperty(client, property.id)).visits).toHaveLength(1)
})

test("refuses an unknown outcome", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)

  const response = await client.post(`/properties/${property.id}/visits`, {
    id: randomUUID(),
    outcome: "maybe",
  })

  expect(response.body.errors).toMatchObject([{ path: "outcome" }])
})
