import type { FeatureRoutes } from "../../navigation/types"
import { PasteConversationScreen } from "./paste-conversation-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    PasteConversation: undefined
  }
}

export const pasteRoutes: FeatureRoutes = {
  screens: [
    {
      name: "PasteConversation",
      path: "leads/paste",
      title: "Paste Conversation",
      tab: "Leads",
      component: PasteConversationScreen,
    },
  ],
}
