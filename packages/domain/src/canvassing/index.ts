export * from "./street"
export * from "./visit"
