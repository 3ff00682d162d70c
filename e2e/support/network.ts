import type { Page } from "@playwright/test"

function isApiUrl(url: URL): boolean {
  return url.pathname.startsWith("/api/")
}

// Runs in the page. The flag is in localStorage so that it survives a reload.
function overrideOnLine(): void {
  Object.defineProperty(navigator, "onLine", {
    configurable: true,
    get: () => localStorage.getItem("e2e.connection") !== "offline",
  })
}

async function announceConnection(page: Page, connection: "online" | "offline"): Promise<void> {
  await page.evaluate((eventType) => {
    localStorage.setItem("e2e.connection", eventType)
    window.dispatchEvent(new Event(eventType))
  }, connection)
}

/** Airplane mode. Only `/api` is blocked, so a reload still gets the bundle, as a phone would. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(isApiUrl, (route) => route.abort("internetdisconnected"))
  await page.context().addInitScript(overrideOnLine)
  await page.evaluate(overrideOnLine)
  await announceConnection(page, "offline")
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(isApiUrl)
  await announceConnection(page, "online")
}
