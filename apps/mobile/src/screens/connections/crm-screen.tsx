import { type ReactElement, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { ConfirmedActionRow } from "../../components/connections/confirmed-action-row"
import { CopyRow } from "../../components/connections/copy-row"
import { RemoteSwitchRow } from "../../components/connections/remote-switch-row"
import { WebhookUrlSheet } from "../../components/handoff/webhook-url-sheet"
import {
  Banner,
  EmptyState,
  ListRow,
  ListSection,
  PullToRefresh,
  ScrollScreen,
  Spinner,
  Text,
} from "../../components/ui"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import {
  useCrmSettings,
  useDisconnectCrm,
  useReplaceSigningSecret,
  useSendTestEvent,
  useSetHandoffEnabled,
} from "../../hooks/handoff/use-crm-settings"

const REPLACE_CONFIRMATION = {
  title: "Replace the signing secret?",
  message: "A CRM that checks signatures refuses handoffs until it has the new secret.",
  confirmLabel: "Replace",
}
const DISCONNECT_CONFIRMATION = {
  title: "Disconnect the CRM?",
  message: "Nobody can hand off leads or reports. What was already sent stays in the CRM.",
  confirmLabel: "Disconnect",
}

export function CrmScreen(): ReactElement {
  const settings = useCrmSettings()
  const { mutateAsync: setHandoffEnabled } = useSetHandoffEnabled()
  const { mutateAsync: disconnectCrm } = useDisconnectCrm()
  const offlineReason = useOfflineReason()
  const [isUrlOpen, setIsUrlOpen] = useState(false)
  // Held in memory only: the server returns a secret once.
  const [newSecret, setNewSecret] = useState<string | null>(null)

  function renderBody(): ReactElement {
    if (!settings.data) return <QueryPlaceholder query={settings} />
    const { webhookUrl, isHandoffEnabled } = settings.data
    if (webhookUrl === null)
      return (
        <EmptyState
          icon="send"
          title="Send jobs to the office"
          message="Connect your CRM, and one tap sends it a lead’s contact, notes, findings and photos, ready to quote."
          action={{
            label: "Connect a CRM",
            disabledReason: offlineReason,
            onPress: () => setIsUrlOpen(true),
          }}
        />
      )
    return (
      <>
        <RemoteSwitchRow
          label="Allow handoff"
          description="For qualified leads and completed reports"
          value={isHandoffEnabled}
          onSave={setHandoffEnabled}
        />
        <ListRow
          icon="link"
          title="Webhook URL"
          subtitle={webhookUrl}
          hasChevron
          onPress={() => setIsUrlOpen(true)}
        />
        <TestRow key={webhookUrl} />
        <SigningSecretSection newSecret={newSecret} onReplaced={setNewSecret} />
        <ConfirmedActionRow
          title="Disconnect CRM"
          icon="x-circle"
          isDestructive
          confirmation={DISCONNECT_CONFIRMATION}
          onConfirm={disconnectCrm}
        />
      </>
    )
  }

  return (
    <ScrollScreen
      title="CRM handoff"
      refreshControl={<PullToRefresh onRefresh={settings.refetch} />}
    >
      {renderBody()}
      <WebhookUrlSheet
        isOpen={isUrlOpen}
        onClose={() => setIsUrlOpen(false)}
        webhookUrl={settings.data?.webhookUrl ?? null}
        onSaved={(signingSecret) => setNewSecret(signingSecret ?? newSecret)}
      />
    </ScrollScreen>
  )
}

function TestRow(): ReactElement {
  const test = useSendTestEvent()
  const offlineReason = useOfflineReason()
  return (
    <>
      <ListRow
        icon="send"
        title="Send a test"
        subtitle="It holds no customer details"
        trailing={test.isPending && <Spinner />}
        disabledReason={offlineReason ?? (test.isPending ? "Waiting for the CRM" : undefined)}
        onPress={() => test.mutate()}
      />
      {test.isSuccess && (
        <Banner tone="success" title="The CRM accepted the test" className="mx-4 mt-3" />
      )}
      {test.error && (
        <Banner
          tone="destructive"
          title="The test failed"
          message={getErrorMessage(test.error)}
          className="mx-4 mt-3"
        />
      )}
    </>
  )
}

type SigningSecretSectionProps = {
  newSecret: string | null
  onReplaced: (signingSecret: string | null) => void
}

function SigningSecretSection({ newSecret, onReplaced }: SigningSecretSectionProps): ReactElement {
  const { mutateAsync: replaceSecret } = useReplaceSigningSecret()
  return (
    <ListSection title="Signature">
      {newSecret ? (
        <>
          <Banner
            tone="warning"
            title="Copy the secret into your CRM now"
            message="It won’t be shown again."
            className="mx-4 mb-1"
          />
          <CopyRow label="Signing secret" value={newSecret} />
        </>
      ) : (
        <Text variant="secondary" className="px-4 pb-1">
          Your CRM uses a signing secret to check that a handoff came from Wythe. If you lost it,
          replace it.
        </Text>
      )}
      <ConfirmedActionRow
        title="Replace signing secret"
        icon="key"
        confirmation={REPLACE_CONFIRMATION}
        onConfirm={async () => onReplaced((await replaceSecret()).signingSecret)}
      />
    </ListSection>
  )
}
