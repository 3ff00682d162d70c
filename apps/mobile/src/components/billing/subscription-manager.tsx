import { isPlanUsable } from "@wythe/domain/billing"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"

import {
  type BillingAction,
  type Subscription,
  useBillingAction,
  usePlans,
} from "../../hooks/billing/use-subscription"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { QueryPlaceholder } from "../account/query-placeholder"
import { Button, ListRow, ListSection, ScrollScreen, Spinner } from "../ui"
import { ActivationCodeSheet } from "./activation-code-sheet"
import { BillingNotice } from "./billing-notice"
import { PlanPicker } from "./plan-picker"
import { SubscriptionCard } from "./subscription-card"

type SubscriptionManagerProps = {
  subscription: Subscription
  /** The receipt in the link with which the operator's page returned. */
  returnedReceipt: string | undefined
  onReceiptTaken: () => void
}

/** The Subscription screen as an admin sees it. */
export function SubscriptionManager({
  subscription,
  returnedReceipt,
  onReceiptTaken,
}: SubscriptionManagerProps): ReactElement {
  const plans = usePlans()
  const mutation = useBillingAction()
  const offlineReason = useOfflineReason()
  const [chosenCode, setChosenCode] = useState<string>()
  const [isEnteringCode, setIsEnteringCode] = useState(false)
  const currentCode = isPlanUsable(subscription.status) ? subscription.planCode : null
  const selectedCode = chosenCode ?? subscription.planCode ?? plans.data?.[0]?.code
  const planToBuy = plans.data?.find(({ code }) => code === selectedCode && code !== currentCode)
  const mainAction: BillingAction = planToBuy
    ? { type: "purchase", planCode: planToBuy.code }
    : { type: "manage" }
  const pendingType = mutation.isPending ? mutation.variables.type : null

  function runAction(action: BillingAction): void {
    if (mutation.isPending) return
    mutation.mutate(action, {
      onSuccess: ({ kind }) => setIsEnteringCode(kind === "activationCodeRequired"),
    })
  }

  const submitReturnedReceipt = useEffectEvent((receipt: string) => {
    mutation.mutate({ type: "activate", receipt })
    onReceiptTaken()
  })
  useEffect(() => {
    if (returnedReceipt) submitReturnedReceipt(returnedReceipt)
  }, [returnedReceipt])

  return (
    <ScrollScreen
      title="Subscription"
      footer={
        plans.data && (
          <>
            {!isEnteringCode && <BillingNotice mutation={mutation} />}
            <Button
              label={
                planToBuy
                  ? `Buy ${planToBuy.name} for ${planToBuy.monthlyPrice} a month`
                  : "Manage subscription"
              }
              isBusy={pendingType === mainAction.type || pendingType === "activate"}
              disabledReason={offlineReason}
              onPress={() => runAction(mainAction)}
            />
          </>
        )
      }
    >
      <SubscriptionCard subscription={subscription} />
      <ListSection title="Monthly plans">
        {plans.data ? (
          <PlanPicker
            plans={plans.data}
            currentCode={currentCode}
            selectedCode={selectedCode}
            onSelect={setChosenCode}
          />
        ) : (
          <QueryPlaceholder query={plans} />
        )}
      </ListSection>
      <ListSection title="Billing">
        {planToBuy && subscription.status !== "none" && (
          <ListRow
            title="Manage subscription"
            icon="credit-card"
            trailing={pendingType === "manage" && <Spinner />}
            disabledReason={offlineReason}
            onPress={() => runAction({ type: "manage" })}
          />
        )}
        <ListRow
          title="Restore purchase"
          icon="rotate-ccw"
          trailing={pendingType === "restore" && <Spinner />}
          disabledReason={offlineReason}
          onPress={() => runAction({ type: "restore" })}
        />
        <ListRow
          title="Enter an activation code"
          icon="key"
          hasDivider={false}
          disabledReason={offlineReason}
          onPress={() => setIsEnteringCode(true)}
        />
      </ListSection>
      <ActivationCodeSheet
        isOpen={isEnteringCode}
        onClose={() => setIsEnteringCode(false)}
        mutation={mutation}
      />
    </ScrollScreen>
  )
}
