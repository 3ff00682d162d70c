export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL
  if (!configuredUrl) {
    throw new Error("EXPO_PUBLIC_API_URL was not set at build time; set it to the server's origin")
  }
  return new URL(configuredUrl).origin
}
