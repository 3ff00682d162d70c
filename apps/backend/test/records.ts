import { randomUUID } from "node:crypto"

import { requireSuccess, type TestClient } from "./client"

export function createLead(client: TestClient, fields: object = { name: "Rachel Whitcomb" }) {
  return requireSuccess(client.post("/leads", { id: randomUUID(), source: "phone", ...fields }))
}

export function getLead(client: TestClient, leadId: string) {
  return requireSuccess(client.get(`/leads/${leadId}`))
}

export function addNote(client: TestClient, leadId: string, body: string) {
  return requireSuccess(
    client.post(`/leads/${leadId}/activities`, { id: randomUUID(), kind: "note", body }),
  )
}

/** The bodies of the lead's activities of one `kind`, newest first. */
export async function listActivityBodies(
  client: TestClient,
  leadId: string,
  kind: string,
): Promise<string[]> {
  const activities: { kind: string; body: string }[] = (await getLead(client, leadId)).activities
  return activities.filter((activity) => activity.kind === kind).map((activity) => activity.body)
}

export function createProperty(client: TestClient, fields: object = {}) {
  return requireSuccess(
    client.post("/properties", {
      id: randomUUID(),
      address: "418 Orchard Lane, Media, PA 19063",
      ...fields,
    }),
  )
}

export function readChanges(client: TestClient, cursor = "") {
  return requireSuccess(client.get(`/sync/changes?wait=false&cursor=${cursor}`))
}

export async function listLeads(client: TestClient) {
  return (await requireSuccess(client.get("/leads?limit=200"))).items
}
