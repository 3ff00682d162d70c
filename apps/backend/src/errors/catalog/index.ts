import { accountErrors } from "./accounts"
import { attachmentErrors } from "./attachments"
import { billingErrors } from "./billing"
import { coreErrors } from "./core"
import { handoffErrors } from "./handoff"
import { leadImportErrors } from "./lead-imports"
import { leadErrors } from "./leads"
import { placeErrors } from "./places"
import { propertyErrors } from "./properties"
import { qaErrors } from "./qa"
import { quoteFormErrors } from "./quote-form"
import { reportErrors } from "./reports"
import { scanErrors } from "./scans"
import { textingErrors } from "./texting"

/** Every refusal, by its stable code. Users read the messages. */
export const errorCatalog = {
  ...coreErrors,
  ...accountErrors,
  ...leadErrors,
  ...propertyErrors,
  ...attachmentErrors,
  ...reportErrors,
  ...billingErrors,
  ...leadImportErrors,
  ...quoteFormErrors,
  ...textingErrors,
  ...handoffErrors,
  ...placeErrors,
  ...qaErrors,
  ...scanErrors,
}

export type ErrorCode = keyof typeof errorCatalog
