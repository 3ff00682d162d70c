export * from "./content"
export * from "./schemas"
export * from "./wording"
