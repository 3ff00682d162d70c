import { act, render, screen, waitFor } from "@testing-library/react-native"
import type { Role } from "@wythe/domain/accounts"
import { Linking } from "react-native"

import { App } from "../src/app"
import type { Services } from "../src/services/types"
import { createCredentialStore } from "../src/session/credentials"
import { FakeDevice } from "./fakes/fake-device"
import { createFakeServices } from "./services"
import { createStubServer, type StubServer } from "./stub-server"

type RenderAppOptions = {
  server?: StubServer
  device?: FakeDevice
  role?: Role
  /** The link that opens the app, such as "/leads/42". */
  url?: string
  /** False starts the app offline, with an empty cache. */
  isOnline?: boolean
  isSignedIn?: boolean
  services?: Partial<Services>
}

/** Renders the whole app on a fake device, and resolves once its first screen shows. */
export async function renderApp(options: RenderAppOptions = {}) {
  const {
    server = createStubServer(),
    device = new FakeDevice(),
    isOnline = true,
    isSignedIn = true,
  } = options
  const services = Object.assign(createFakeServices(device), options.services)
  if (options.role) server.me.user.role = options.role
  if (isSignedIn)
    await createCredentialStore(services).write({ token: server.issueToken(), me: server.me })

  function setConnected(isConnected: boolean) {
    server.isReachable = isConnected
    device.setConnected(isConnected)
  }

  async function launchApp(url: string | undefined) {
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url ? `wythe:/${url}` : null)
    render(<App services={services} />)
    // The sync engine updates screens on its own schedule, which act() cannot wrap.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
    await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0))
  }

  async function quitApp() {
    await act(async () => screen.unmount())
  }

  setConnected(isOnline)
  await launchApp(options.url)

  return {
    server,
    device,
    services,
    setOnline: (isConnected: boolean) => act(async () => setConnected(isConnected)),
    /** Drops everything in memory, and opens the app again at `url`. */
    async restart(url = options.url) {
      await quitApp()
      await launchApp(url)
    },
  }
}
