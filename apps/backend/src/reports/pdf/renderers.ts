import type { ReportSourceType } from "@wythe/domain/reports"

import { renderQaReport } from "../../qa/pdf/report-renderer"
import { renderConditionReport } from "./condition-report"
import type { ReportPdfRenderer } from "./types"

export const reportPdfRenderers: Record<ReportSourceType, ReportPdfRenderer> = {
  inspection: renderConditionReport,
  scan: renderConditionReport,
  qa: renderQaReport,
}
