import type { Page } from "@playwright/test"

import type { Login } from "./companies"

const TOKEN_STORAGE_KEY = "wythe.token"

/** Stores the token as a sign-in would, then opens `path`. */
export async function signInWithToken(page: Page, login: Login, path = "/"): Promise<void> {
  // Any same-origin document gives access to localStorage, and this one loads no bundle.
  await page.goto("/api/health")
  await page.evaluate(([key, token]) => localStorage.setItem(key, token), [
    TOKEN_STORAGE_KEY,
    login.token,
  ] as const)
  await page.goto(path)
}

export async function signInWithPassword(page: Page, login: Login): Promise<void> {
  await page.goto("/")
  await page.getByRole("textbox", { name: "Email" }).fill(login.email)
  await page.getByLabel("Password", { exact: true }).fill(login.password)
  await page.getByRole("button", { name: "Sign in" }).click()
}
