import { createOperatorBillingService } from "../src/billing/operator-billing-service"
import { FakeBrowserService } from "./fakes/fake-browser-service"
import { FakeClipboardService } from "./fakes/fake-clipboard-service"
import type { FakeDevice } from "./fakes/fake-device"
import { FakeDocumentPicker } from "./fakes/fake-document-picker"
import { FakeExternalLinks } from "./fakes/fake-external-links"
import { FakeLocationService } from "./fakes/fake-location-service"
import { FakePhotoPicker } from "./fakes/fake-photo-picker"
import { FakeSharingService } from "./fakes/fake-sharing-service"

export function createFakeServices(device: FakeDevice) {
  return {
    ...device.createServices(),
    browser: new FakeBrowserService(),
    createBillingService: createOperatorBillingService,
    clipboard: new FakeClipboardService(),
    documentPicker: new FakeDocumentPicker(),
    externalLinks: new FakeExternalLinks(),
    location: new FakeLocationService(),
    photoPicker: new FakePhotoPicker(),
    sharing: new FakeSharingService(),
  }
}
