import { useSession } from "../../session/hooks"
import { useMembers } from "../team/use-members"

export type SetupStep = {
  screen: "CompanySettings" | "Team" | "Texting" | "Subscription"
  title: string
  benefit: string
  isDone: boolean
}

/** What an admin sets up for a new company, or undefined until the members are known. */
export function useSetupSteps(): SetupStep[] | undefined {
  const { company } = useSession()
  const members = useMembers().data
  return (
    members && [
      {
        screen: "CompanySettings",
        title: "Add your company details",
        benefit: "They head every report",
        isDone: Boolean(company.phone),
      },
      {
        screen: "Team",
        title: "Invite your crew",
        benefit: "Everyone works from the same leads",
        isDone: members.length > 1,
      },
      {
        screen: "Texting",
        title: "Connect texting",
        benefit: "Text leads from the company’s line",
        isDone: company.textingConfigured,
      },
      {
        screen: "Subscription",
        title: "Choose a plan",
        benefit: "Photo scans need one",
        isDone: company.planCode !== null,
      },
    ]
  )
}
