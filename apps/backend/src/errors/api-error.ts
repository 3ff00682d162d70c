import { errorCatalog, type ErrorCode } from "./catalog"

export type FieldError = { path: string; message: string }

/** A refusal. `detail` replaces the catalog's message when the cause can be named more exactly. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly status: number
  readonly fieldErrors: FieldError[] | undefined

  constructor(code: ErrorCode, detail?: string, fieldErrors?: FieldError[]) {
    super(detail ?? errorCatalog[code].message)
    this.code = code
    this.status = errorCatalog[code].status
    this.fieldErrors = fieldErrors
  }
}

/** Returns the first of `rows`, or refuses with `not_found`, naming `recordLabel` to the user. */
export function requireRow<Row>(rows: Row[], recordLabel: string): Row {
  const [row] = rows
  if (row === undefined)
    throw new ApiError("not_found", `This ${recordLabel} does not exist, or it was deleted.`)
  return row
}
