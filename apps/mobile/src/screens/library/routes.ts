import type { FeatureRoutes } from "../../navigation/types"
import { ArticleScreen } from "./article-screen"
import { LibraryScreen } from "./library-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Library: undefined
    Article: { slug: string }
  }
}

export const libraryRoutes: FeatureRoutes = {
  screens: [
    {
      name: "Library",
      path: "library",
      title: "Reference library",
      tab: "More",
      component: LibraryScreen,
    },
    {
      name: "Article",
      path: "library/:slug",
      title: "Reference",
      tab: "More",
      component: ArticleScreen,
    },
  ],
}
