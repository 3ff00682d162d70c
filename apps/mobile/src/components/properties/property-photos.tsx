import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { usePropertyPhotos } from "../../hooks/properties/use-property-photos"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { AddPhotoButtons } from "../photos/add-photo-buttons"
import { PhotoStrip } from "../photos/photo-strip"
import { ListSection } from "../ui"

/** The photos that belong to the property itself. Those of an inspection or scan are in its history entry. */
export function PropertyPhotos({
  property,
}: {
  property: Schemas["PropertyDetail"]
}): ReactElement {
  const { addPhotos, removePhoto } = usePropertyPhotos(property.id)
  const showError = useErrorToast()
  const photos = property.attachments
    .filter(({ kind }) => kind === "photo")
    .map(({ id }) => ({ attachmentId: id }))
  return (
    <ListSection title="Photos" className="gap-2 pb-4">
      <PhotoStrip
        photos={photos}
        subject="this property"
        onRemove={(id) => void removePhoto(id).catch(showError)}
      />
      <AddPhotoButtons targetId={property.id} onAdd={addPhotos} className="px-4" />
    </ListSection>
  )
}
