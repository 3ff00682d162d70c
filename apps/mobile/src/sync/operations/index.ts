import { canvassingOperations } from "./canvassing"
import { conversationOperations } from "./conversation"
import type { OperationDefinition } from "./define"
import { inspectionOperations } from "./inspection"
import { leadOperations } from "./lead"
import { propertyOperations } from "./property"
import { propertyPhotoOperations } from "./property-photo"
import { qaOperations } from "./qa"
import { scanDraftOperations } from "./scan-draft"
import { scanReviewOperations } from "./scan-review"

export const operationDefinitions: OperationDefinition[] = [
  // One line per feature.
  ...leadOperations,
  ...conversationOperations,
  ...propertyOperations,
  ...propertyPhotoOperations,
  ...canvassingOperations,
  ...inspectionOperations,
  ...qaOperations,
  ...scanDraftOperations,
  ...scanReviewOperations,
]
