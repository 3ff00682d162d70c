import { randomUUID } from "node:crypto"

import { subDays } from "date-fns"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"

import { createTestCompany } from "../../test/client"
import type { TestServer } from "../../test/server"
import { sessions } from "../auth/tables"
import { idempotencyRecords } from "../http/tables"
import { deleteExpiredRowsJob } from "./delete-expired-rows"

const runJob = (server: TestServer) =>
  deleteExpiredRowsJob.run({}, server.dependencies, { number: 1, isLast: true })

test("deletes expired sessions and keeps the others", async () => {
  const { admin, field, server } = await createTestCompany()
  const { database } = server.dependencies
  await database
    .update(sessions)
    .set({ expiresAt: subDays(Date.now(), 1) })
    .where(eq(sessions.userId, field.userId))

  await runJob(server)

  expect(await database.$count(sessions, eq(sessions.userId, field.userId))).toBe(0)
  expect(await database.$count(sessions, eq(sessions.userId, admin.userId))).toBe(1)
})

test("creates no duplicate when an operation is replayed after its record was deleted", async () => {
  const { field, server } = await createTestCompany()
  const { database } = server.dependencies
  const body = { id: randomUUID(), source: "phone", name: "Rachel" }
  await field.post("/leads", body, { "Idempotency-Key": "first" })
  await database
    .update(idempotencyRecords)
    .set({ createdAt: subDays(Date.now(), 91).toISOString() })
  await runJob(server)
  expect(await database.$count(idempotencyRecords)).toBe(0)

  await field.post("/leads", body, { "Idempotency-Key": "first" })

  expect((await field.get("/leads")).body.items).toHaveLength(1)
})
