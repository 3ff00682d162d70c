import { randomUUID } from "node:crypto"

import { ROLES } from "@wythe/domain/accounts"
import { beforeAll, expect, test } from "vitest"

import { routes } from "../../src/routes"
import { createAnonymousClient, createTestCompany } from "../client"

const routeCases = routes.map((route) => ({
  roles: route.roles,
  method: route.method.toUpperCase(),
  pattern: route.path,
  path: route.path.replace(/:\w+/g, randomUUID()),
}))

const refusedRoleCases = routeCases.flatMap(({ roles, ...route }) =>
  typeof roles === "string"
    ? []
    : ROLES.filter((role) => !roles.includes(role)).map((role) => ({ ...route, role })),
)

let company: Awaited<ReturnType<typeof createTestCompany>>

beforeAll(async () => {
  company = await createTestCompany()
})

test("every route declares who may call it", () => {
  const undeclaredRoutes = routeCases.filter(({ roles }) => !roles?.length)

  expect(undeclaredRoutes).toEqual([])
})

test.each(routeCases.filter(({ roles }) => roles !== "public"))(
  "$method $pattern refuses a request without a token",
  async ({ method, path }) => {
    const client = await createAnonymousClient()

    expect((await client.sendRequest(method, path)).body.code).toBe("unauthenticated")
  },
)

test.each(refusedRoleCases)(
  "$method $pattern refuses the role $role",
  async ({ method, path, role }) => {
    expect((await company[role].sendRequest(method, path)).body.code).toBe("forbidden")
  },
)
