import type { OperationDefinition } from "./define"

export const operationDefinitions: OperationDefinition[] = [
  // One line per feature.
]
