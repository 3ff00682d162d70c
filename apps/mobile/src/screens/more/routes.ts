import type { FeatureRoutes } from "../../navigation/types"
import { MoreScreen } from "./more-screen"

export const moreRoutes: FeatureRoutes = {
  tab: { name: "More", path: "more", icon: "menu", component: MoreScreen },
  screens: [],
}
