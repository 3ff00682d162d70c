import { isUnsent, type Operation } from "./operation"

type ResolveId = (id: string) => string

// Every visible row reads the index after each change, so it is built once per array.
const indexesByOperations = new WeakMap<readonly Operation[], Map<string, Operation>>()

function buildIndex(
  operations: readonly Operation[],
  resolveId: ResolveId,
): Map<string, Operation> {
  const operationsById = new Map<string, Operation>()
  for (const operation of operations.filter(isUnsent)) {
    for (const id of [operation.subjectId, operation.record.id].map(resolveId)) {
      if (!operationsById.get(id)?.rejection) operationsById.set(id, operation)
    }
  }
  return operationsById
}

/** Returns an unsent operation whose subject or record is `id`, preferring a rejected one. */
export function findUnsentOperation(
  operations: readonly Operation[],
  id: string,
  resolveId: ResolveId,
): Operation | undefined {
  const index = indexesByOperations.get(operations) ?? buildIndex(operations, resolveId)
  indexesByOperations.set(operations, index)
  return index.get(resolveId(id))
}
