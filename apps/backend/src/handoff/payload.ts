import { estimateMaterials, MATERIALS_ESTIMATE_NOTICE } from "@wythe/domain/calculators"
import type { ReportFinding } from "@wythe/domain/reports"
import { addDays } from "date-fns"
import { and, eq } from "drizzle-orm"

import { createAttachmentLink } from "../attachments/files"
import { listAttachments } from "../attachments/service"
import { getCompany } from "../companies/service"
import type { Config } from "../config"
import type { CompanyContext } from "../db/company-context"
import { getLead } from "../leads/read-service"
import type { LeadSummary } from "../leads/schemas"
import { activities, leads } from "../leads/tables"
import { getProperty } from "../properties/service"
import { createReportLink } from "../reports/pdf-service"
import { getReport } from "../reports/read-service"
import { type ReportRow, reports } from "../reports/tables"
import type { HandoffRow } from "./tables"
import type { WebhookEvent } from "./webhook"

const LINK_LIFETIME_DAYS = 30

type Links = {
  getPhotoUrl: (attachmentId: string) => string
  getPdfUrl: (reportId: string) => string
}

function createLinks(config: Config, companyId: string, expiresAt: Date): Links {
  return {
    getPhotoUrl: (attachmentId) =>
      createAttachmentLink(config, { companyId, attachmentId, variant: "display", expiresAt }),
    getPdfUrl: (reportId) => createReportLink(config, { companyId, reportId, expiresAt }),
  }
}

function describeContact({ id, name, phoneE164, email }: LeadSummary): object {
  return { id, name, phoneE164, email }
}

async function describeLead(
  context: CompanyContext,
  lead: LeadSummary,
  links: Links,
): Promise<object> {
  const notes = await context.transaction
    .select({
      body: activities.body,
      createdByName: activities.createdByName,
      createdAt: activities.createdAt,
    })
    .from(activities)
    .where(and(eq(activities.leadId, lead.id), eq(activities.kind, "note")))
    .orderBy(activities.createdAt)
  const attachments = await listAttachments(context, "lead", [lead.id])
  const { type, source, qualified, workRequest } = lead
  return {
    ...describeContact(lead),
    type,
    source,
    qualified,
    workRequest,
    notes,
    photoUrls: attachments
      .filter(({ kind }) => kind === "photo")
      .map(({ id }) => links.getPhotoUrl(id)),
  }
}

async function describeProperty(context: CompanyContext, propertyId: string): Promise<object> {
  const { id, address, postalCode, lat, lng } = await getProperty(context, propertyId)
  const linkedLeads = await context.transaction
    .select()
    .from(leads)
    .where(eq(leads.propertyId, id))
    .orderBy(leads.createdAt)
  return { id, address, postalCode, lat, lng, contacts: linkedLeads.map(describeContact) }
}

function describeFinding({ photos, ...finding }: ReportFinding, links: Links): object {
  return {
    ...finding,
    photoUrls: photos.map(({ attachmentId }) => links.getPhotoUrl(attachmentId)),
  }
}

function describeReport(
  { id, sourceType, generatedAt, createdByName, content }: ReportRow,
  links: Links,
): object {
  return {
    id,
    sourceType,
    generatedAt,
    createdByName,
    summary: content.summary,
    severityCounts: content.severityCounts,
    materialsEstimate: { ...estimateMaterials(content), notice: MATERIALS_ESTIMATE_NOTICE },
    pdfUrl: links.getPdfUrl(id),
    sections: content.sections.map(({ name, note, findings, photoIds }) => ({
      name,
      note,
      findings: findings.map((finding) => describeFinding(finding, links)),
      photoUrls: photoIds.map(links.getPhotoUrl),
    })),
  }
}

async function describeLeadHandoff(
  context: CompanyContext,
  leadId: string,
  links: Links,
): Promise<object> {
  const lead = await getLead(context, leadId)
  const { propertyId } = lead
  const propertyReports = propertyId
    ? await context.transaction
        .select()
        .from(reports)
        .where(eq(reports.propertyId, propertyId))
        .orderBy(reports.generatedAt)
    : []
  return {
    lead: await describeLead(context, lead, links),
    property: propertyId && (await describeProperty(context, propertyId)),
    reports: propertyReports.map((report) => describeReport(report, links)),
  }
}

async function describeReportHandoff(
  context: CompanyContext,
  reportId: string,
  links: Links,
): Promise<object> {
  const report = await getReport(context, reportId)
  return {
    lead: null,
    property: await describeProperty(context, report.propertyId),
    reports: [describeReport(report, links)],
  }
}

async function describeCompany(context: CompanyContext): Promise<object> {
  const { id, name } = await getCompany(context)
  return { id, name }
}

/** Builds the event from the records as they are now, so that a retry carries fresh links. */
export async function buildHandoffEvent(
  context: CompanyContext,
  config: Config,
  handoff: HandoffRow,
): Promise<WebhookEvent> {
  const { leadId, reportId } = handoff
  const linksExpireAt = addDays(Date.now(), LINK_LIFETIME_DAYS)
  const links = createLinks(config, context.companyId, linksExpireAt)
  return {
    type: leadId ? "lead.handed_off" : "report.handed_off",
    timestamp: handoff.createdAt,
    data: {
      company: await describeCompany(context),
      handedOffByName: handoff.createdByName,
      linksExpireAt: linksExpireAt.toISOString(),
      ...(leadId && (await describeLeadHandoff(context, leadId, links))),
      ...(reportId && (await describeReportHandoff(context, reportId, links))),
    },
  }
}

export async function buildTestEvent(context: CompanyContext): Promise<WebhookEvent> {
  return {
    type: "connection.tested",
    timestamp: context.occurredAt,
    data: { company: await describeCompany(context) },
  }
}
