import { useState } from "react"

import type { CameraTarget, MapPageProps } from "../../components/map/map-types"

export type MapCamera = {
  camera: MapPageProps["camera"]
  moveCamera: (target: CameraTarget) => void
}

/** The camera starts at `createTarget()`, and returns to it whenever `resetKey` changes. */
export function useMapCamera(createTarget: () => CameraTarget, resetKey = ""): MapCamera {
  const [state, setState] = useState(() => ({
    resetKey,
    camera: { ...createTarget(), revision: 0 },
  }))

  function moveCamera(target: CameraTarget): void {
    setState(({ camera }) => ({ resetKey, camera: { ...target, revision: camera.revision + 1 } }))
  }

  if (state.resetKey !== resetKey) moveCamera(createTarget())
  return { camera: state.camera, moveCamera }
}
