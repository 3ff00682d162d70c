import type { ApiClient } from "../api/types"
import type { BillingService } from "../billing/billing-service"
import type { BrowserService } from "./browser-types"
import type { ClipboardService } from "./clipboard"
import type { DocumentPicker } from "./document-picker"
import type { ExternalLinks } from "./external-links"
import type { LocationService } from "./location"
import type { PhotoPicker } from "./photo-picker-types"
import type { SharingService } from "./sharing-types"
import type { SyncServices } from "./sync-types"

/** Every device capability that the app uses. An entry point passes them to `App`. */
export type Services = SyncServices & {
  browser: BrowserService
  createBillingService: (api: ApiClient, browser: BrowserService) => BillingService
  clipboard: ClipboardService
  documentPicker: DocumentPicker
  externalLinks: ExternalLinks
  location: LocationService
  photoPicker: PhotoPicker
  sharing: SharingService
}
