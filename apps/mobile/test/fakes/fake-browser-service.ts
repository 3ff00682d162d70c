import type { BrowserService } from "../../src/services/browser-types"

export class FakeBrowserService implements BrowserService {
  downloadUrls: string[] = []
  pageUrls: string[] = []
  /** The query with which the next page returns. Null means that the user closes it. */
  nextReturnQuery: string | null = null

  createReturnUrl = (path: string) => `wythe://${path}`

  openDownload = async (url: string) => {
    this.downloadUrls.push(url)
  }

  openPage = async (url: string, returnUrl: string) => {
    this.pageUrls.push(url)
    return this.nextReturnQuery === null ? null : `${returnUrl}?${this.nextReturnQuery}`
  }
}
