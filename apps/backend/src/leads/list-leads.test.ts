import { expect, test } from "vitest"

import { createAuthenticatedClient } from "../../test/client"
import { createLead } from "../../test/records"

test("returns each lead once across pages", async () => {
  const client = await createAuthenticatedClient("field")
  await Promise.all(["A", "B", "C"].map((name) => createLead(client, { name })))

  const firstPage = (await client.get("/leads?limit=2")).body
  const secondPage = (await client.get(`/leads?limit=2&cursor=${firstPage.nextCursor}`)).body

  const names: string[] = [...firstPage.items, ...secondPage.items].map((lead) => lead.name)
  expect(names.toSorted()).toEqual(["A", "B", "C"])
})

test("gives no cursor on a last page that is exactly full", async () => {
  const client = await createAuthenticatedClient("field")
  await createLead(client)

  const page = (await client.get("/leads?limit=1")).body

  expect(page.nextCursor).toBeNull()
})

test.each(["limit=201", "cursor=nonsense"])("refuses the query %s", async (query) => {
  const client = await createAuthenticatedClient("field")

  const response = await client.get(`/leads?${query}`)

  expect(response.status).toBe(422)
})
