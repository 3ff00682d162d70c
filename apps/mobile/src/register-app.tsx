import { registerRootComponent } from "expo"

import { App } from "./app"
import type { Services } from "./services/types"

export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />)
}
