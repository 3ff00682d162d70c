/** The server serves the web workspace, so the API is on the page's origin. */
export function getServerUrl(): string {
  return window.location.origin
}
