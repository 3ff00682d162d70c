import { QA_APPROVER_ROLES } from "@wythe/domain/qa"
import { z } from "zod"

import type { MemberContext } from "../db/company-context"
import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import {
  addApproval,
  closeQaRecord,
  reopenQaRecord,
  setReviewerAssignment,
} from "./approval-service"
import {
  closeRequestSchema,
  newApprovalSchema,
  qaRecordSummarySchema,
  reopenRequestSchema,
} from "./schemas"

/** Ignores X-Edited-At, so that no device can backdate an approval or a close. */
function atServerTime(context: MemberContext): MemberContext {
  return { ...context, occurredAt: new Date().toISOString() }
}

export const approvalRoutes = [
  defineRoute({
    method: "put",
    path: "/qa-records/:id/reviewers/:userId",
    summary: "Give a reviewer access to a QA record, or take it away",
    roles: FIELD_ROLES,
    params: idParamsSchema.extend({ userId: z.string().max(100) }),
    body: z.object({ isAssigned: z.boolean() }),
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) =>
      setReviewerAssignment(atServerTime(context), params.id, params.userId, body.isAssigned),
  }),
  defineRoute({
    method: "post",
    path: "/qa-records/:id/approvals",
    summary: "Record or renew the QC or owner approval",
    roles: QA_APPROVER_ROLES,
    params: idParamsSchema,
    body: newApprovalSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) => addApproval(atServerTime(context), params.id, body),
  }),
  defineRoute({
    method: "post",
    path: "/qa-records/:id/close",
    summary: "Close a QA record and create its report",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: closeRequestSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) => closeQaRecord(atServerTime(context), params.id, body),
  }),
  defineRoute({
    method: "post",
    path: "/qa-records/:id/reopen",
    summary: "Reopen a QA record, keeping its approvals",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: reopenRequestSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) =>
      reopenQaRecord(atServerTime(context), params.id, body.note),
  }),
]
