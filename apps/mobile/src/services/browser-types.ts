/** Hands a page or a download to the browser. */
export type BrowserService = {
  /** The browser streams the file to disk, however large it is. */
  openDownload: (url: string) => Promise<void>
  /** The URL at which another site's page returns to the screen at `path`. */
  createReturnUrl: (path: string) => string
  /**
   * Resolves to the URL at which the page returned, or to null when the user closed it. On the web
   * the page replaces the workspace, so the screen at `returnUrl` receives the result instead.
   */
  openPage: (url: string, returnUrl: string) => Promise<string | null>
}
