export * from "./format"
export * from "./parse-length"
export * from "./parse-number"
export * from "./units"
