import { APP_URL_PREFIX } from "@wythe/domain/accounts"
import { openAuthSessionAsync } from "expo-web-browser"

import type { BrowserService } from "./browser-types"
import { externalLinks } from "./external-links"

export const browserService: BrowserService = {
  openDownload: externalLinks.openUrl,
  createReturnUrl: (path) => APP_URL_PREFIX + path,
  async openPage(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl)
    return result.type === "success" ? result.url : null
  },
}
