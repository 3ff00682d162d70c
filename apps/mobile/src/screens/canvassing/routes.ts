import type { FeatureRoutes } from "../../navigation/types"
import { CanvassScreen } from "./canvass-screen"
import { CanvassVisitScreen } from "./canvass-visit-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Canvass: undefined
    CanvassVisit: { propertyId: string }
  }
}

export const canvassingRoutes: FeatureRoutes = {
  screens: [
    { name: "Canvass", path: "canvass", title: "Canvass", tab: "Leads", component: CanvassScreen },
    {
      name: "CanvassVisit",
      path: "properties/:propertyId/visit",
      title: "Canvass Visit",
      tab: "Properties",
      component: CanvassVisitScreen,
    },
  ],
}
