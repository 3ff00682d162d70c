import type { ReactElement } from "react"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import type { Option } from "../ui"
import { Approvals } from "./approvals"
import { ExhibitA } from "./exhibit-a"
import { ExhibitB } from "./exhibit-b"

export type ExhibitViewName = "exhibitA" | "exhibitB" | "approvals"

export const EXHIBIT_VIEW_OPTIONS: Option<ExhibitViewName>[] = [
  { value: "exhibitA", label: "Exhibit A" },
  { value: "exhibitB", label: "Exhibit B" },
  { value: "approvals", label: "Approvals" },
]

type ExhibitViewProps = {
  name: ExhibitViewName
  workspace: QaWorkspace
  onShowItem: (itemCode: string) => void
}

/** The views beside the checklist: tabs of the record on a tablet, and their own screen on a phone. */
export function ExhibitView({ name, workspace, onShowItem }: ExhibitViewProps): ReactElement {
  if (name === "exhibitA") return <ExhibitA workspace={workspace} />
  if (name === "exhibitB") return <ExhibitB workspace={workspace} />
  return <Approvals workspace={workspace} onShowItem={onShowItem} />
}
