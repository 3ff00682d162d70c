import type { ReportPhoto } from "@wythe/domain/reports"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useState } from "react"
import { FlatList, View } from "react-native"
import { ScopedTheme } from "uniwind"

import type { Scan } from "../../sync/entities/scan"
import { Button, IconButton, Overlay, Text } from "../ui"
import { useWindowInsets } from "../ui/window-insets"
import { RegionCanvas } from "./region-canvas"
import { getAspectRatio } from "./review-rows"
import { SelectablePhoto } from "./selectable-photo"

type RegionMarkerProps = {
  scan: Scan
  /** The photos to choose from. */
  photoIds: string[]
  /** Defaults to the first of `photoIds`, unmarked. */
  initialView?: ReportPhoto
  onDone: (view: ReportPhoto) => void
  onClose: () => void
}

/** Chooses a photo and a region of it. Open while mounted. */
export function RegionMarker({
  scan,
  photoIds,
  initialView,
  onDone,
  onClose,
}: RegionMarkerProps): ReactElement | null {
  const { top, right, bottom, left } = useWindowInsets()
  const [changedView, setChangedView] = useState(initialView)
  const attachmentId = changedView?.attachmentId ?? photoIds[0]
  if (attachmentId === undefined) return null
  const view = { attachmentId, outline: changedView?.outline ?? null }

  return (
    <Overlay accessibilityLabel="Mark the area" onRequestClose={onClose}>
      <StatusBar style="light" />
      <ScopedTheme theme="dark">
        <View className="flex-1 bg-background">
          <View
            className="flex-1 gap-3"
            style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
          >
            <View className="min-h-16 flex-row items-center pr-14 pl-1.5">
              <IconButton icon="x" accessibilityLabel="Cancel" onPress={onClose} />
              <View className="flex-1 items-center">
                <Text variant="title" headingLevel={1}>
                  Mark the area
                </Text>
                <Text variant="secondary">Drag across it, or tap it</Text>
              </View>
            </View>
            <RegionCanvas
              view={view}
              aspectRatio={getAspectRatio(scan, attachmentId)}
              onChange={(outline) => setChangedView({ attachmentId, outline })}
            />
            {photoIds.length > 1 && (
              <FlatList
                horizontal
                data={photoIds}
                extraData={attachmentId}
                keyExtractor={(photoId) => photoId}
                showsHorizontalScrollIndicator={false}
                className="grow-0"
                contentContainerClassName="gap-1 px-4"
                renderItem={({ item: photoId, index }) => (
                  <SelectablePhoto
                    selectionMode="single"
                    attachmentId={photoId}
                    index={index}
                    isSelected={photoId === attachmentId}
                    onPress={() => setChangedView({ attachmentId: photoId, outline: null })}
                  />
                )}
              />
            )}
            <View className="w-full max-w-md flex-row gap-2 self-center px-4 pb-4">
              <Button
                label="Whole photo"
                variant="outline"
                className="flex-1 px-2"
                onPress={() => onDone({ attachmentId, outline: null })}
              />
              <Button
                label="Use this area"
                className="flex-1 px-2"
                disabled={view.outline === null}
                onPress={() => onDone(view)}
              />
            </View>
          </View>
        </View>
      </ScopedTheme>
    </Overlay>
  )
}
