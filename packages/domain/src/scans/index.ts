export * from "./draft"
export * from "./review"
export * from "./schemas"
