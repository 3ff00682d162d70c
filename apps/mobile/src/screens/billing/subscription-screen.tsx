import type { ReactElement } from "react"

import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { SubscriptionCard } from "../../components/billing/subscription-card"
import { SubscriptionManager } from "../../components/billing/subscription-manager"
import { Banner, PullToRefresh, ScrollScreen } from "../../components/ui"
import { useSubscription } from "../../hooks/billing/use-subscription"
import { useMembers } from "../../hooks/team/use-members"
import type { ScreenProps } from "../../navigation/types"
import { useRole } from "../../session/hooks"

export function SubscriptionScreen({
  route,
  navigation,
}: ScreenProps<"Subscription">): ReactElement {
  const role = useRole()
  const subscription = useSubscription()

  if (subscription.data && role === "admin") {
    return (
      <SubscriptionManager
        subscription={subscription.data}
        returnedReceipt={route.params?.receipt}
        onReceiptTaken={() => navigation.setParams({ receipt: undefined })}
      />
    )
  }

  return (
    <ScrollScreen
      title="Subscription"
      refreshControl={<PullToRefresh onRefresh={subscription.refetch} />}
    >
      {subscription.data ? (
        <>
          <SubscriptionCard subscription={subscription.data} />
          <AdminOnlyNotice />
        </>
      ) : (
        <QueryPlaceholder query={subscription} />
      )}
    </ScrollScreen>
  )
}

function AdminOnlyNotice(): ReactElement {
  const adminNames = useMembers()
    .data?.filter(({ role }) => role === "admin")
    .map(({ name }) => name)
  return (
    <Banner
      icon="lock"
      title="Only an admin can change the plan"
      message={adminNames && `Ask ${adminNames.join(" or ")}.`}
      className="m-4"
    />
  )
}
