import { APP_URL_PREFIX } from "@wythe/domain/accounts"
import { openAuthSessionAsync } from "expo-web-browser"

import type { BrowserService } from "./browser-types"
import { externalLinks } from "./external-links"
import { trackSystemScreen } from "./system-screen"

export const browserService: BrowserService = {
  openDownload: externalLinks.openUrl,
  createReturnUrl: (path) => APP_URL_PREFIX + path,
  async openPage(url, returnUrl) {
    const result = await trackSystemScreen(() => openAuthSessionAsync(url, returnUrl))
    return result.type === "success" ? result.url : null
  },
}
