import type { FeatureRoutes } from "../../navigation/types"
import { CrmScreen } from "./crm-screen"
import { TextTemplateScreen } from "./text-template-screen"
import { TextingLineScreen } from "./texting-line-screen"
import { TextingScreen } from "./texting-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Texting: undefined
    TextingLine: undefined
    /** Without a `name`, the screen adds a template. */
    TextTemplate: { name?: string } | undefined
    Crm: undefined
  }
}

const ADMIN_ACCESS = { tab: "More", roles: ["admin"] } as const

export const connectionRoutes: FeatureRoutes = {
  screens: [
    {
      name: "Texting",
      path: "more/texting",
      title: "Texting",
      ...ADMIN_ACCESS,
      component: TextingScreen,
    },
    {
      name: "TextingLine",
      path: "more/texting/line",
      title: "Texting line",
      ...ADMIN_ACCESS,
      component: TextingLineScreen,
    },
    {
      name: "TextTemplate",
      path: "more/texting/template",
      title: "Template",
      ...ADMIN_ACCESS,
      component: TextTemplateScreen,
    },
    { name: "Crm", path: "more/crm", title: "CRM handoff", ...ADMIN_ACCESS, component: CrmScreen },
  ],
}
