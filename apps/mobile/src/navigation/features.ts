import type { FeatureRoutes } from "./types"

/** Every feature's routes. Tabs appear in this order. */
export const FEATURE_ROUTES: readonly FeatureRoutes[] = []
