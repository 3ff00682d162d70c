import { formatPhoneNumber } from "@wythe/domain/phone"
import { type ReactElement, useState } from "react"

import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { ConfirmedActionRow } from "../../components/connections/confirmed-action-row"
import { CopyRow } from "../../components/connections/copy-row"
import { RemoteSwitchRow } from "../../components/connections/remote-switch-row"
import { SendersSection, TemplatesSection } from "../../components/texting/settings-sections"
import { TestTextSheet } from "../../components/texting/test-text-sheet"
import {
  EmptyState,
  ListRow,
  ListSection,
  PullToRefresh,
  ScrollScreen,
  Text,
} from "../../components/ui"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import {
  useDisconnectLine,
  useSetSendingEnabled,
  useTextingSettings,
} from "../../hooks/texting/use-texting-settings"
import type { ScreenProps } from "../../navigation/types"

const DISCONNECT_CONFIRMATION = {
  title: "Disconnect the line?",
  message: "Nobody can send texts, and replies stop arriving. The text history stays.",
  confirmLabel: "Disconnect",
}

export function TextingScreen({ navigation }: ScreenProps<"Texting">): ReactElement {
  const settings = useTextingSettings()
  const { mutateAsync: setSendingEnabled } = useSetSendingEnabled()
  const { mutateAsync: disconnectLine } = useDisconnectLine()
  const offlineReason = useOfflineReason()
  const [isTestOpen, setIsTestOpen] = useState(false)
  const openLineForm = (): void => navigation.navigate("TextingLine")

  function renderBody(): ReactElement {
    if (!settings.data) return <QueryPlaceholder query={settings} />
    const { line, isSendingEnabled, inboundUrl, statusUrl } = settings.data
    if (!line)
      return (
        <EmptyState
          icon="message-circle"
          title="Text from your company’s number"
          message="Connect a line from any gateway with a Twilio-compatible API. Replies land on the lead, where the whole crew sees them."
          action={{ label: "Connect a line", disabledReason: offlineReason, onPress: openLineForm }}
        />
      )
    return (
      <>
        <RemoteSwitchRow
          label="Send texts"
          description={
            isSendingEnabled
              ? "Permitted members can text leads"
              : "Replies still arrive while this is off"
          }
          value={isSendingEnabled}
          onSave={setSendingEnabled}
        />
        <ListRow
          icon="phone"
          title={formatPhoneNumber(line.phoneE164)}
          subtitle={line.baseUrl}
          subtitleLineCount={1}
          hasChevron
          onPress={openLineForm}
        />
        <ListRow
          icon="send"
          title="Send a test"
          hasChevron
          disabledReason={offlineReason}
          onPress={() => setIsTestOpen(true)}
        />
        <ListSection title="Enter at your gateway">
          <Text variant="secondary" className="px-4 pb-1">
            Add both to your number’s settings there.
          </Text>
          <CopyRow label="Incoming message URL" value={inboundUrl} />
          <CopyRow label="Status callback URL" value={statusUrl} />
        </ListSection>
        <SendersSection />
        <TemplatesSection />
        <ConfirmedActionRow
          title="Disconnect line"
          icon="x-circle"
          isDestructive
          confirmation={DISCONNECT_CONFIRMATION}
          onConfirm={disconnectLine}
        />
      </>
    )
  }

  return (
    <ScrollScreen title="Texting" refreshControl={<PullToRefresh onRefresh={settings.refetch} />}>
      {renderBody()}
      <TestTextSheet isOpen={isTestOpen} onClose={() => setIsTestOpen(false)} />
    </ScrollScreen>
  )
}
