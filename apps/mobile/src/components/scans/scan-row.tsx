import type { ReactElement } from "react"
import { View } from "react-native"

import { useStreetAddress } from "../../hooks/inspections/use-street-address"
import type { ScanSummary } from "../../sync/entities/scan"
import { PhotoThumbnail } from "../photos/photo-thumbnail"
import { formatAge, formatCount, Icon, joinDetails, ListRow } from "../ui"
import { ScanBadges } from "./scan-badges"

type ScanRowProps = { scan: ScanSummary; isSelected: boolean; onPress: () => void }

export function ScanRow({ scan, ...rowProps }: ScanRowProps): ReactElement {
  const streetAddress = useStreetAddress(scan.propertyId)
  const [attachmentId] = scan.photoIds
  return (
    <ListRow
      {...rowProps}
      title={streetAddress ?? "Photo scan"}
      subtitle={joinDetails(
        formatCount(scan.photoIds.length, "photo"),
        scan.sectionNames.join(", "),
      )}
      subtitleLineCount={1}
      meta={formatAge(scan.lastActivityAt)}
      leading={
        <View className="size-18 items-center justify-center rounded-md bg-muted">
          {attachmentId ? (
            <PhotoThumbnail photo={{ attachmentId }} className="size-18" />
          ) : (
            <Icon name="camera" size={22} color="muted-foreground" />
          )}
        </View>
      }
    >
      <ScanBadges scan={scan} />
    </ListRow>
  )
}
