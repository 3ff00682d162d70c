import { Linking, Platform } from "react-native"

/** Each method rejects when no installed app handles the link, such as `tel:` on a tablet. */
export type ExternalLinks = {
  openDialer: (phoneE164: string) => Promise<void>
  openDirections: (address: string) => Promise<void>
  openEmail: (emailAddress: string) => Promise<void>
  /** Opens this app's page in the system settings. Rejects on the web, which has none. */
  openSettings: () => Promise<void>
  openUrl: (url: string) => Promise<void>
}

function createDirectionsUrl(address: string): string {
  const destination = encodeURIComponent(address)
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:0,0?q=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  })
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url)
}

export const externalLinks: ExternalLinks = {
  openDialer: (phoneE164) => openUrl(`tel:${phoneE164}`),
  openDirections: (address) => openUrl(createDirectionsUrl(address)),
  // Encoding keeps "?" and "&" in an address from adding mail headers.
  openEmail: (emailAddress) =>
    openUrl(`mailto:${emailAddress.split("@").map(encodeURIComponent).join("@")}`),
  openSettings: async () => Linking.openSettings(),
  openUrl,
}
