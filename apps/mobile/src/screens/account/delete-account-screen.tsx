import type { ReactElement } from "react"
import { View } from "react-native"

import { DeleteAccountForm } from "../../components/account/delete-account-form"
import { type Fact, FactList } from "../../components/account/fact-list"
import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { Banner, Button, formatCount, ScrollScreen } from "../../components/ui"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useOutboxCounts } from "../../hooks/sync/use-outbox"
import { isOnlyAdmin, useMembers } from "../../hooks/team/use-members"
import { useAppNavigation } from "../../navigation/hooks"
import { useSession, useSessionState } from "../../session/hooks"

const ACCOUNT_FACT: Fact = {
  icon: "user-x",
  text: "Your account is deleted, and you are signed out everywhere.",
}

export function DeleteAccountScreen(): ReactElement {
  const state = useSessionState()
  if (state.status === "signedIn") {
    return state.user.role === "admin" ? <AdminDeletion /> : <MemberDeletion />
  }
  return (
    <DeleteAccountForm>
      <FactList facts={[ACCOUNT_FACT]} />
    </DeleteAccountForm>
  )
}

function MemberDeletion(): ReactElement {
  const { company } = useSession()
  const { unsentCount } = useOutboxCounts()
  const offlineReason = useOfflineReason()
  const workFact: Fact = {
    icon: "archive",
    text: `Your notes, photos and reports stay with ${company.name}, under your name.`,
  }
  return (
    <DeleteAccountForm disabledReason={offlineReason}>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unsentCount, "change")} not sent yet`}
          message="What has not been sent is lost with your account."
        />
      )}
      <FactList facts={[ACCOUNT_FACT, workFact]} />
    </DeleteAccountForm>
  )
}

function AdminDeletion(): ReactElement {
  const { user, company } = useSession()
  const navigation = useAppNavigation()
  const members = useMembers()
  const offlineReason = useOfflineReason()
  if (!members.data) {
    return (
      <ScrollScreen title="Delete account">
        <QueryPlaceholder query={members} />
      </ScrollScreen>
    )
  }
  if (!isOnlyAdmin(user, members.data)) return <MemberDeletion />

  const teammateCount = members.data.length - 1
  const facts: Fact[] = [
    { icon: "trash-2", text: "Every lead, property, report and photo is deleted for good." },
  ]
  if (teammateCount > 0) {
    facts.push({
      icon: "users",
      text: `Access ends for ${formatCount(teammateCount, "teammate")}.`,
    })
  }
  if (company.planCode) {
    facts.push({
      icon: "credit-card",
      text: "Billing doesn’t stop by itself. Cancel your plan under Subscription first.",
    })
  }
  return (
    <DeleteAccountForm companyName={company.name} disabledReason={offlineReason}>
      <Banner
        tone="warning"
        title={`This also deletes ${company.name}`}
        message="You are its only admin. To keep the company, make someone else an admin first."
      />
      <FactList facts={facts} />
      <View className="flex-row gap-2">
        <Button
          label="Open team"
          variant="outline"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate("Team")}
        />
        <Button
          label="Export first"
          variant="outline"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate("Export")}
        />
      </View>
    </DeleteAccountForm>
  )
}
