import { createOperatorBillingService } from "../billing/operator-billing-service"
import { appStateMonitor } from "./app-state"
import { browserService } from "./browser"
import { createCacheStore } from "./cache-store"
import { clipboardService } from "./clipboard"
import { documentPicker } from "./document-picker"
import { externalLinks } from "./external-links"
import { createFileStore } from "./file-store"
import { createIdempotencyKey } from "./ids"
import { createKeyValueStore } from "./key-value-store"
import { locationService } from "./location"
import { createLocks } from "./locks"
import { networkMonitor } from "./network"
import { photoPicker } from "./photo-picker"
import { sharingService } from "./sharing"
import { tokenStore } from "./token-store"
import type { Services } from "./types"
import { uploader } from "./uploader"

export function createDeviceServices(serverUrl: string): Services {
  return {
    serverUrl,
    tokenStore,
    keyValueStore: createKeyValueStore(),
    cacheStore: createCacheStore(),
    outboxFileStore: createFileStore("document"),
    imageFileStore: createFileStore("cache"),
    uploader,
    locks: createLocks(),
    network: networkMonitor,
    appState: appStateMonitor,
    createIdempotencyKey,
    browser: browserService,
    createBillingService: createOperatorBillingService,
    clipboard: clipboardService,
    documentPicker,
    externalLinks,
    location: locationService,
    photoPicker,
    sharing: sharingService,
  }
}
