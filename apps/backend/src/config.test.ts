import { expect, test } from "vitest"

import { configSchema, parseConfig } from "./config"

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/wythe",
  APP_SECRET: "Yk3vQ9mZp2Lw8RtXc5NbH7sJd4FgA6eU",
}

test.each([
  ["APP_SECRET", undefined],
  ["APP_SECRET", "short"],
  ["APP_SECRET", "a".repeat(40)],
  ["DATABASE_URL", "localhost"],
  ["PORT", "eighty"],
])("names %s when it is %j", (name, value) => {
  expect(() => parseConfig(configSchema, { ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    `${name}: `,
  )
})

test("treats an empty variable as unset", () => {
  expect(parseConfig(configSchema, { ...VALID_ENVIRONMENT, PORT: "" }).PORT).toBe(3000)
})
