import { execFileSync } from "node:child_process"
import { existsSync } from "node:fs"
import path from "node:path"

// Introspection runs the config plugins as `expo prebuild` does, and writes no file.
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
)
const { infoPlist } = config._internal.modResults.ios
const { manifest } = config._internal.modResults.android.manifest

test("the iOS app is named Wythe", () => {
  expect(infoPlist.CFBundleDisplayName).toBe("Wythe")
})

test("the icon files exist", () => {
  const iconPaths = [config.icon, config.android.adaptiveIcon.foregroundImage]

  expect(iconPaths.filter((iconPath) => !existsSync(path.join(__dirname, iconPath)))).toEqual([])
})

test("iOS asks only for the camera, photos and location, in the app's own words", () => {
  // expo-dev-launcher removes its local network entry from a release build.
  const { NSLocalNetworkUsageDescription: _devOnly, ...releaseEntries } = infoPlist
  const usageEntries = Object.entries(releaseEntries).filter(([key]) =>
    key.endsWith("UsageDescription"),
  )

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Wythe /),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Wythe /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Wythe /),
  })
})

test("iOS runs nothing in the background", () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined()
})

test("the Android app manifest requests only the permissions that the app uses", () => {
  const permissionNames = manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))

  expect(permissionNames.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
    // expo-image-picker needs it for the camera before Android 10.
    "WRITE_EXTERNAL_STORAGE",
  ])
})
