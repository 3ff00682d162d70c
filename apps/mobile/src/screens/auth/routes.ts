import type { FeatureRoutes } from "../../navigation/types"
import { AcceptInvitationScreen } from "./accept-invitation-screen"
import { NoCompanyScreen } from "./no-company-screen"
import { SignInScreen } from "./sign-in-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    SignIn: undefined
    NoCompany: undefined
    AcceptInvitation: { token?: string } | undefined
  }
}

// The first screen that a session status permits is the one that it opens on.
export const authRoutes: FeatureRoutes = {
  screens: [
    {
      name: "SignIn",
      path: "sign-in",
      title: "Sign in",
      access: "signedOut",
      component: SignInScreen,
    },
    {
      name: "NoCompany",
      path: "no-company",
      title: "No company",
      access: "noCompany",
      component: NoCompanyScreen,
    },
    {
      name: "AcceptInvitation",
      path: "invitation",
      title: "Invitation",
      access: "any",
      component: AcceptInvitationScreen,
    },
  ],
}
