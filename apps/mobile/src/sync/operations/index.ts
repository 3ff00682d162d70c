import type { OperationDefinition } from "./define"
import { inspectionOperations } from "./inspection"
import { leadOperations } from "./lead"
import { propertyOperations } from "./property"

export const operationDefinitions: OperationDefinition[] = [
  // One line per feature.
  ...leadOperations,
  ...propertyOperations,
  ...inspectionOperations,
]
