import { accountErrors } from "./accounts"
import { attachmentErrors } from "./attachments"
import { coreErrors } from "./core"
import { leadErrors } from "./leads"
import { propertyErrors } from "./properties"
import { reportErrors } from "./reports"

/** Every refusal, by its stable code. Users read the messages. */
export const errorCatalog = {
  ...coreErrors,
  ...accountErrors,
  ...leadErrors,
  ...propertyErrors,
  ...attachmentErrors,
  ...reportErrors,
}

export type ErrorCode = keyof typeof errorCatalog
