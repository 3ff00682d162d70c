import type { FeatureRoutes } from "../../navigation/types"
import { MoreScreen } from "./more-screen"

export const moreRoutes: FeatureRoutes = {
  tab: {
    name: "More",
    path: "more",
    icon: "more-horizontal",
    component: MoreScreen,
    emptyDetail: { title: "Settings and tools", message: "Choose one from the list." },
  },
  screens: [],
}
