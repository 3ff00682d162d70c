import type { ReactElement } from "react"
import { View } from "react-native"

import {
  type AddPhotosOptions,
  type AddPhotosProblem,
  useAddPhotos,
} from "../../hooks/photos/use-add-photos"
import { useServices } from "../../services/context"
import { Banner, Button, cn } from "../ui"

type AddPhotoButtonsProps = AddPhotosOptions & {
  /** Disables both buttons and says why, such as "Needs connection". */
  disabledReason?: string
  className?: string
}

/** The camera and library buttons, with the reason for any photo that was not added. */
export function AddPhotoButtons({
  disabledReason,
  className,
  ...options
}: AddPhotoButtonsProps): ReactElement {
  const { takePhoto, pickPhotos, busySource, problem } = useAddPhotos(options)
  const isAtLimit = options.remainingCount !== undefined && options.remainingCount <= 0
  const buttonProps = {
    variant: "secondary",
    className: "flex-1 px-2",
    disabledReason: disabledReason ?? (isAtLimit ? "Photo limit reached" : undefined),
  } as const
  return (
    <View className={cn("gap-2", className)}>
      <View className="flex-row gap-2">
        <Button
          label="Take photo"
          icon="camera"
          isBusy={busySource === "camera"}
          onPress={takePhoto}
          {...buttonProps}
        />
        <Button
          label="From library"
          icon="image"
          isBusy={busySource === "library"}
          onPress={pickPhotos}
          {...buttonProps}
        />
      </View>
      {problem && <AddPhotosProblemBanner problem={problem} />}
    </View>
  )
}

export function AddPhotosProblemBanner({ problem }: { problem: AddPhotosProblem }): ReactElement {
  const { externalLinks } = useServices()
  if (problem.kind === "notAdded") {
    return <Banner tone="destructive" title="Not added" message={problem.messages.join("\n")} />
  }
  return (
    <Banner
      tone="warning"
      icon="camera-off"
      title="Camera access is off"
      message="Wythe uses the camera to photograph the masonry. Turn it on in Settings, or add a photo from your library."
      actionLabel="Settings"
      onPress={() => void externalLinks.openSettings()}
    />
  )
}
