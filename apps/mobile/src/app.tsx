import type { ReactElement } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"

import { OfflineBar } from "./components/sync/offline-bar"
import { SyncSheetProvider } from "./components/sync/sync-sheet-provider"
import { ErrorState, Screen, ScreenBannerContext, UiProvider } from "./components/ui"
import { RootNavigator } from "./navigation/root-navigator"
import { ServicesContext } from "./services/context"
import type { Services } from "./services/types"
import { SessionProvider } from "./session/session-provider"

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <ErrorBoundary FallbackComponent={AppError}>
          <SessionProvider>
            <SyncSheetProvider>
              <ScreenBannerContext value={<OfflineBar />}>
                <RootNavigator />
              </ScreenBannerContext>
            </SyncSheetProvider>
          </SessionProvider>
        </ErrorBoundary>
      </UiProvider>
    </ServicesContext>
  )
}

function AppError({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Wythe could not open"
        message="Your saved work is still on this device. Try again, or restart the app."
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  )
}
