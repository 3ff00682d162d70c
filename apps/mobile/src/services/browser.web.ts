import type { BrowserService } from "./browser-types"

// Browsers block a new window that opens after a request, so both methods navigate this one.
export const browserService: BrowserService = {
  openDownload: async (url) => window.location.assign(url),
  createReturnUrl: (path) => `${window.location.origin}/${path}`,
  openPage: (url) =>
    new Promise((resolve) => {
      // Fires when Back restores the workspace from the browser's page cache.
      window.addEventListener("pageshow", () => resolve(null), { once: true })
      window.location.assign(url)
    }),
}
