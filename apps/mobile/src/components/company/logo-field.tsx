import { Image } from "expo-image"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useRemoveLogo, useUploadLogo } from "../../hooks/company/use-company-settings"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useAddPhotos } from "../../hooks/photos/use-add-photos"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useAttachmentImage } from "../../hooks/sync/use-attachment-image"
import { useSession } from "../../session/hooks"
import { Banner, Button, Icon, IconButton, Text, useConfirm } from "../ui"

const LOGO_STYLE = { width: "100%", height: "100%" } as const

function LogoImage({ attachmentId }: { attachmentId: string }): ReactElement {
  const { uri } = useAttachmentImage(attachmentId, "thumbnail")
  if (!uri) return <Icon name="image" size={28} color="muted-foreground" />
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Company logo"
      contentFit="contain"
      cachePolicy="none"
      style={LOGO_STYLE}
    />
  )
}

/** Saves at once, apart from the form around it. */
export function LogoField(): ReactElement {
  const { id, logoAttachmentId } = useSession().company
  const upload = useUploadLogo()
  const removal = useRemoveLogo()
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const showError = useErrorToast()
  const { pickPhotos, busySource, problem } = useAddPhotos({
    targetId: id,
    remainingCount: 1,
    onAdd: async ([file]) => file && upload.mutateAsync(file),
  })

  async function confirmRemoval(attachmentId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove the logo?",
      message: "Reports that you already made keep it.",
      confirmLabel: "Remove",
      isDestructive: true,
    })
    if (isConfirmed) removal.mutate(attachmentId, { onError: showError })
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">Logo</Text>
      <View className="flex-row items-center gap-3">
        <View className="h-20 w-28 items-center justify-center overflow-hidden rounded-lg border border-border bg-muted">
          {logoAttachmentId ? (
            <LogoImage attachmentId={logoAttachmentId} />
          ) : (
            <Icon name="image" size={28} color="muted-foreground" />
          )}
        </View>
        <Button
          label={logoAttachmentId ? "Change logo" : "Add logo"}
          variant="outline"
          size="compact"
          isBusy={busySource !== null}
          disabledReason={offlineReason}
          onPress={pickPhotos}
          className="shrink"
        />
        {logoAttachmentId && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Remove logo"
            isBusy={removal.isPending}
            disabled={offlineReason !== undefined}
            onPress={() => void confirmRemoval(logoAttachmentId)}
          />
        )}
      </View>
      {problem?.kind === "notAdded" && (
        <Banner tone="destructive" title={problem.messages.join(" ")} />
      )}
    </View>
  )
}
