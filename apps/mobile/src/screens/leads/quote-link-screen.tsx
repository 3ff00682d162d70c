import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { QrCode } from "../../components/quote-link/qr-code"
import {
  Button,
  ErrorState,
  ListRow,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  Spinner,
  Text,
  useConfirm,
  useToast,
} from "../../components/ui"
import { useQuoteLink, useRotateQuoteLink } from "../../hooks/quote-link/use-quote-link"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { useServices } from "../../services/context"
import { useRole, useSession } from "../../session/hooks"

const TITLE = "Quote-request link"

export function QuoteLinkScreen(): ReactElement {
  const { data: link, error, refetch } = useQuoteLink()
  if (link) return <QuoteLink url={link.url} />
  return (
    <ScrollScreen title={TITLE}>
      {error ? (
        <ErrorState
          title="The link didn’t load"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <SkeletonGroup>
          <Skeleton className="mt-6 h-7 w-56 self-center" />
          <Skeleton className="mt-10 size-72 self-center rounded-xl" />
        </SkeletonGroup>
      )}
    </ScrollScreen>
  )
}

function QuoteLink({ url }: { url: string }): ReactElement {
  const { company } = useSession()
  const { sharing, clipboard, externalLinks } = useServices()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const showError = useErrorToast()

  async function shareLink(): Promise<void> {
    const outcome = await sharing.shareText(`Request a quote from ${company.name}: ${url}`)
    if (outcome === "copied") showToast({ message: "Link copied" })
  }

  async function copyLink(): Promise<void> {
    await clipboard.copyText(url)
    showToast({ message: "Link copied" })
  }

  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Copy"
            icon="copy"
            variant="outline"
            className="px-6"
            onPress={() => void copyLink().catch(showError)}
          />
          <Button
            label="Share link"
            icon="share"
            className="flex-1"
            onPress={() => void shareLink().catch(showError)}
          />
        </View>
      }
    >
      <View className="border-border items-center gap-4 border-b px-4 pt-4 pb-6">
        <View className="gap-1">
          <Text variant="heading" className="text-center">
            {company.name}
          </Text>
          <Text color="muted-foreground" className="text-center">
            Point your camera here to request a quote
          </Text>
        </View>
        <QrCode text={url} accessibilityLabel="QR code of the link" />
        <Text selectable variant="secondary" className="text-center">
          {url}
        </Text>
      </View>
      <ListRow
        icon="external-link"
        title="Open the form"
        subtitle="Each request arrives in Leads"
        disabledReason={isOnline ? undefined : "Needs connection"}
        onPress={() => void externalLinks.openUrl(url).catch(showError)}
      />
      <RotateLinkRow />
    </ScrollScreen>
  )
}

function RotateLinkRow(): ReactElement {
  const rotation = useRotateQuoteLink()
  const isAdmin = useRole() === "admin"
  const offlineReason = useIsOnline() ? undefined : "Needs connection"
  const confirm = useConfirm()
  const showToast = useToast()
  const showError = useErrorToast()

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Replace this link?",
      message: "The current link and every printed QR code stop working at once.",
      confirmLabel: "Replace link",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await rotation.mutateAsync()
    showToast({ message: "New link ready" })
  }

  return (
    <ListRow
      icon="refresh-cw"
      title="Make a new link"
      subtitle="If this one draws spam"
      trailing={rotation.isPending ? <Spinner /> : null}
      disabledReason={isAdmin ? offlineReason : "Only an admin can replace the link"}
      onPress={() => void confirmRotation().catch(showError)}
    />
  )
}
