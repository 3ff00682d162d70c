import { SUBSCRIPTION_PATH } from "../../billing/billing-service"
import { type FeatureRoutes, FIELD_ROLES } from "../../navigation/types"
import { SubscriptionScreen } from "../billing/subscription-screen"
import { CompanySettingsScreen } from "../company/company-settings-screen"
import { ExportScreen } from "../company/export-screen"
import { InviteMemberScreen } from "../team/invite-member-screen"
import { MemberScreen } from "../team/member-screen"
import { TeamScreen } from "../team/team-screen"
import { ChangePasswordScreen } from "./change-password-screen"
import { DeleteAccountScreen } from "./delete-account-screen"
import { ForgotPasswordScreen } from "./forgot-password-screen"
import { ResetPasswordScreen } from "./reset-password-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    ForgotPassword: { email?: string } | undefined
    ResetPassword: { token?: string; email?: string } | undefined
    ChangePassword: undefined
    DeleteAccount: undefined
    DeleteAccountWithoutCompany: undefined
    Team: undefined
    InviteMember: undefined
    Member: { memberId: string }
    CompanySettings: undefined
    Export: undefined
    Subscription: { receipt?: string } | undefined
  }
}

const ADMIN_ACCESS = { tab: "More", roles: ["admin"] } as const

export const accountRoutes: FeatureRoutes = {
  screens: [
    {
      name: "ForgotPassword",
      path: "forgot-password",
      title: "Reset password",
      access: "any",
      component: ForgotPasswordScreen,
    },
    {
      name: "ResetPassword",
      path: "reset-password",
      title: "New password",
      access: "any",
      component: ResetPasswordScreen,
    },
    {
      name: "ChangePassword",
      path: "more/password",
      title: "Change password",
      tab: "More",
      component: ChangePasswordScreen,
    },
    {
      name: "DeleteAccount",
      path: "more/delete-account",
      title: "Delete account",
      tab: "More",
      component: DeleteAccountScreen,
    },
    {
      name: "DeleteAccountWithoutCompany",
      path: "delete-account",
      title: "Delete account",
      access: "noCompany",
      component: DeleteAccountScreen,
    },
    { name: "Team", path: "more/team", title: "Team", ...ADMIN_ACCESS, component: TeamScreen },
    {
      name: "InviteMember",
      path: "more/invite",
      title: "Invite",
      ...ADMIN_ACCESS,
      component: InviteMemberScreen,
    },
    {
      name: "Member",
      path: "more/team/:memberId",
      title: "Team member",
      ...ADMIN_ACCESS,
      component: MemberScreen,
    },
    {
      name: "CompanySettings",
      path: "more/company",
      title: "Company settings",
      ...ADMIN_ACCESS,
      component: CompanySettingsScreen,
    },
    {
      name: "Export",
      path: "more/export",
      title: "Export",
      ...ADMIN_ACCESS,
      component: ExportScreen,
    },
    {
      name: "Subscription",
      path: SUBSCRIPTION_PATH,
      title: "Subscription",
      tab: "More",
      roles: FIELD_ROLES,
      component: SubscriptionScreen,
    },
  ],
}
