CREATE TABLE "attachments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"group_id" uuid,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"content_hash" text NOT NULL,
	"storage_key" text NOT NULL,
	"width" integer,
	"height" integer,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attachments_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "attachments_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deleted_attachments" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_attachments_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "deleted_attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"company_id" uuid,
	"role" text DEFAULT 'field' NOT NULL,
	"can_send_texts" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"plan_code" text NOT NULL,
	"plan_name" text NOT NULL,
	"scan_photo_limit" integer NOT NULL,
	"renews_at" timestamp(3) with time zone NOT NULL,
	"grace_ends_at" timestamp(3) with time zone,
	"issued_at" timestamp(3) with time zone NOT NULL,
	"receipt" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "purchases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "canvass_visits" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"note" text NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "canvass_visits_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "canvass_visits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text,
	"license_number" text,
	"logo_attachment_id" uuid,
	"time_zone" text DEFAULT 'America/New_York' NOT NULL,
	"texting_configured" boolean DEFAULT false NOT NULL,
	"crm_handoff_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "crm_connections" (
	"company_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"webhook_url" text NOT NULL,
	"encrypted_signing_secret" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "crm_connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "handoffs" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"lead_id" uuid,
	"report_id" uuid,
	"handoff_status" text DEFAULT 'pending' NOT NULL,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "handoffs_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"attempt_number" integer DEFAULT 1 NOT NULL,
	"queued_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"dispatched_at" timestamp(3) with time zone,
	"failure_reason" text,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "handoffs_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "handoffs_one_subject" CHECK (num_nonnulls(lead_id, report_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "handoffs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"key" text NOT NULL,
	"payload_hash" text NOT NULL,
	"result" json,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_records_company_id_key_pk" PRIMARY KEY("company_id","key")
);
--> statement-breakpoint
ALTER TABLE "idempotency_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "inspection_findings" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"assembly_kind" text NOT NULL,
	"assembly" text NOT NULL,
	"condition_code" text,
	"title" text NOT NULL,
	"severity" text,
	"location" text NOT NULL,
	"notes" text NOT NULL,
	"repair" text NOT NULL,
	"quantity" double precision,
	"quantity_unit" text,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inspection_findings_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "inspection_findings_company_id_inspection_id_id_pk" PRIMARY KEY("company_id","inspection_id","id")
);
--> statement-breakpoint
ALTER TABLE "inspection_findings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inspections" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"report_id" uuid,
	"completed_at" timestamp(3) with time zone,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "inspections_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "inspections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitations" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invitations_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invitations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "invitations_companyId_email_unique" UNIQUE("company_id","email")
);
--> statement-breakpoint
ALTER TABLE "invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activities" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"lead_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"follow_up_on" date,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "activities_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "activities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "leads" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"phone_e164" text,
	"email" text,
	"type" text DEFAULT 'prospect' NOT NULL,
	"source" text NOT NULL,
	"qualified" boolean DEFAULT false NOT NULL,
	"work_request" text DEFAULT '' NOT NULL,
	"property_id" uuid,
	"handoff_status" text DEFAULT 'none' NOT NULL,
	"assigned_to_id" text,
	"follow_up_on" date,
	"is_archived" boolean DEFAULT false NOT NULL,
	"unread_text_count" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "leads_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "leads_unique_phone" UNIQUE("company_id","phone_e164")
);
--> statement-breakpoint
ALTER TABLE "leads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "address_points" (
	"street_id" integer NOT NULL,
	"house_number_value" integer NOT NULL,
	"house_number" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "address_points_pk" PRIMARY KEY("street_id","house_number_value","house_number")
);
--> statement-breakpoint
ALTER TABLE "address_points" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "address_sources" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "address_sources_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"credit" text NOT NULL,
	"imported_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "address_sources_name_unique" UNIQUE("name")
);
--> statement-breakpoint
ALTER TABLE "address_sources" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "company_streets" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"street" text NOT NULL,
	"street_key" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"postal_code" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"locality_key" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	CONSTRAINT "company_streets_company_id_street_key_locality_key_pk" PRIMARY KEY("company_id","street_key","locality_key")
);
--> statement-breakpoint
ALTER TABLE "company_streets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "imported_streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "imported_streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source_id" integer NOT NULL,
	"street" text NOT NULL,
	"street_key" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"postal_code" text NOT NULL,
	"search_terms" "tsvector" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "imported_streets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "properties" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"address" text NOT NULL,
	"address_key" text NOT NULL,
	"street_key" text DEFAULT '' NOT NULL,
	"locality_key" text DEFAULT '' NOT NULL,
	"house_number_value" integer DEFAULT 0 NOT NULL,
	"postal_code" text,
	"lat" double precision,
	"lng" double precision,
	"location_precision" text,
	"do_not_knock" boolean DEFAULT false NOT NULL,
	"last_visit_outcome" text,
	"last_visit_at" timestamp(3) with time zone,
	"last_visit_by" text,
	"last_activity_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "properties_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "properties_unique_address" UNIQUE("company_id","address_key")
);
--> statement-breakpoint
ALTER TABLE "properties" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_approvals" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"signer_name" text NOT NULL,
	"signature" text NOT NULL,
	"revision" integer NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "qa_approvals_pk" PRIMARY KEY("company_id","record_id","id")
);
--> statement-breakpoint
ALTER TABLE "qa_approvals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_discrepancies" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_code" text NOT NULL,
	"description" text NOT NULL,
	"location" text NOT NULL,
	"corrective_action" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "qa_discrepancies_pk" PRIMARY KEY("company_id","record_id","id")
);
--> statement-breakpoint
ALTER TABLE "qa_discrepancies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_edits" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"id" text NOT NULL,
	"item_code" text NOT NULL,
	"change" jsonb NOT NULL,
	"replaced_edit_id" text,
	"revision" integer NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "qa_edits_pk" PRIMARY KEY("company_id","record_id","id")
);
--> statement-breakpoint
ALTER TABLE "qa_edits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_events" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"revision" integer NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "qa_events_pk" PRIMARY KEY("company_id","record_id","id")
);
--> statement-breakpoint
ALTER TABLE "qa_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_records" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"project_name" text NOT NULL,
	"job_type" text,
	"template_version" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"answered_count" integer NOT NULL,
	"item_count" integer NOT NULL,
	"unresolved_count" integer NOT NULL,
	"report_id" uuid,
	"closed_at" timestamp(3) with time zone,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "qa_records_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "qa_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_resolutions" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"discrepancy_id" uuid NOT NULL,
	"action" text NOT NULL,
	"resolved" boolean NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "qa_resolutions_pk" PRIMARY KEY("company_id","record_id","id")
);
--> statement-breakpoint
ALTER TABLE "qa_resolutions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_reviewers" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	CONSTRAINT "qa_reviewers_pk" PRIMARY KEY("company_id","record_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "qa_reviewers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qa_snapshots" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"record" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "qa_snapshots_pk" PRIMARY KEY("company_id","record_id","report_id")
);
--> statement-breakpoint
ALTER TABLE "qa_snapshots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quote_links" (
	"company_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "quote_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "quote_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"address" text NOT NULL,
	"content" jsonb NOT NULL,
	"handoff_status" text DEFAULT 'none' NOT NULL,
	"pdf_storage_key" text,
	"created_by" text,
	"created_by_name" text,
	"generated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "reports_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scan_findings" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"scan_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"section_id" uuid NOT NULL,
	"is_suggestion" boolean DEFAULT false NOT NULL,
	"review_status" text NOT NULL,
	"title" text NOT NULL,
	"condition_code" text,
	"severity" text,
	"crack_width_inches" double precision,
	"location" text NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"repair" text DEFAULT '' NOT NULL,
	"quantity" double precision,
	"quantity_unit" text,
	"photos" jsonb NOT NULL,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "scan_findings_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "scan_findings_company_id_scan_id_id_pk" PRIMARY KEY("company_id","scan_id","id")
);
--> statement-breakpoint
ALTER TABLE "scan_findings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scan_photo_analyses" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"scan_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"status" text NOT NULL,
	"message" text,
	CONSTRAINT "scan_photo_analyses_company_id_scan_id_attachment_id_pk" PRIMARY KEY("company_id","scan_id","attachment_id")
);
--> statement-breakpoint
ALTER TABLE "scan_photo_analyses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scan_sections" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"scan_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"assembly_kind" text NOT NULL,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "scan_sections_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "scan_sections_company_id_scan_id_id_pk" PRIMARY KEY("company_id","scan_id","id")
);
--> statement-breakpoint
ALTER TABLE "scan_sections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scans" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"submitted_at" timestamp(3) with time zone,
	"report_id" uuid,
	"completed_at" timestamp(3) with time zone,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "scans_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "scans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "record_aliases" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"alias_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	CONSTRAINT "record_aliases_company_id_alias_id_pk" PRIMARY KEY("company_id","alias_id")
);
--> statement-breakpoint
ALTER TABLE "record_aliases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sync_changes" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_changes_company_id_entity_type_entity_id_pk" PRIMARY KEY("company_id","entity_type","entity_id")
);
--> statement-breakpoint
ALTER TABLE "sync_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"company_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sync_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "text_opt_outs" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"phone_e164" text NOT NULL,
	"source" text NOT NULL,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "text_opt_outs_company_id_phone_e164_pk" PRIMARY KEY("company_id","phone_e164")
);
--> statement-breakpoint
ALTER TABLE "text_opt_outs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "text_template_lists" (
	"company_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"templates" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "text_template_lists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "texting_lines" (
	"company_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"base_url" text NOT NULL,
	"account_sid" text NOT NULL,
	"encrypted_secret" text NOT NULL,
	"encrypted_signing_key" text,
	"phone_e164" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "texting_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "texts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"lead_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"phone_e164" text NOT NULL,
	"body" text NOT NULL,
	"media_count" integer DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"provider_id" text,
	"sort_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "texts_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"attempt_number" integer DEFAULT 1 NOT NULL,
	"queued_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"dispatched_at" timestamp(3) with time zone,
	"failure_reason" text,
	"created_by" text,
	"created_by_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "texts_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "texts_unique_provider_id" UNIQUE("company_id","provider_id","direction")
);
--> statement-breakpoint
ALTER TABLE "texts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tile_sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL,
	"max_zoom" integer NOT NULL,
	"imported_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "tile_sources_name_unique" UNIQUE("name")
);
--> statement-breakpoint
ALTER TABLE "tile_sources" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tiles" (
	"source_id" uuid NOT NULL,
	"z" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"gzipped_data" "bytea" NOT NULL,
	CONSTRAINT "tiles_z_x_y_source_id_pk" PRIMARY KEY("z","x","y","source_id")
);
--> statement-breakpoint
ALTER TABLE "tiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_attachments" ADD CONSTRAINT "deleted_attachments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "canvass_visits" ADD CONSTRAINT "canvass_visits_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "canvass_visits" ADD CONSTRAINT "canvass_visits_property_fk" FOREIGN KEY ("company_id","property_id") REFERENCES "public"."properties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_connections" ADD CONSTRAINT "crm_connections_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoffs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoffs_lead_fk" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."leads"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoffs_report_fk" FOREIGN KEY ("company_id","report_id") REFERENCES "public"."reports"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_findings" ADD CONSTRAINT "inspection_findings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_findings" ADD CONSTRAINT "inspection_findings_inspection_fk" FOREIGN KEY ("company_id","inspection_id") REFERENCES "public"."inspections"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_property_fk" FOREIGN KEY ("company_id","property_id") REFERENCES "public"."properties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_report_fk" FOREIGN KEY ("company_id","report_id") REFERENCES "public"."reports"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_lead_fk" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."leads"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_assigned_to_id_users_id_fk" FOREIGN KEY ("assigned_to_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_property_fk" FOREIGN KEY ("company_id","property_id") REFERENCES "public"."properties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "address_points" ADD CONSTRAINT "address_points_street_id_imported_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."imported_streets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_streets" ADD CONSTRAINT "company_streets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_streets" ADD CONSTRAINT "imported_streets_source_id_address_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."address_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_approvals" ADD CONSTRAINT "qa_approvals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_approvals" ADD CONSTRAINT "qa_approvals_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_discrepancies" ADD CONSTRAINT "qa_discrepancies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_discrepancies" ADD CONSTRAINT "qa_discrepancies_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_edits" ADD CONSTRAINT "qa_edits_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_edits" ADD CONSTRAINT "qa_edits_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_events" ADD CONSTRAINT "qa_events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_events" ADD CONSTRAINT "qa_events_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_records" ADD CONSTRAINT "qa_records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_records" ADD CONSTRAINT "qa_records_property_fk" FOREIGN KEY ("company_id","property_id") REFERENCES "public"."properties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_resolutions" ADD CONSTRAINT "qa_resolutions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_resolutions" ADD CONSTRAINT "qa_resolutions_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_resolutions" ADD CONSTRAINT "qa_resolutions_discrepancy_fk" FOREIGN KEY ("company_id","record_id","discrepancy_id") REFERENCES "public"."qa_discrepancies"("company_id","record_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_reviewers" ADD CONSTRAINT "qa_reviewers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_reviewers" ADD CONSTRAINT "qa_reviewers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_reviewers" ADD CONSTRAINT "qa_reviewers_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_snapshots" ADD CONSTRAINT "qa_snapshots_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_snapshots" ADD CONSTRAINT "qa_snapshots_record_fk" FOREIGN KEY ("company_id","record_id") REFERENCES "public"."qa_records"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_links" ADD CONSTRAINT "quote_links_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_property_fk" FOREIGN KEY ("company_id","property_id") REFERENCES "public"."properties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_findings" ADD CONSTRAINT "scan_findings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_findings" ADD CONSTRAINT "scan_findings_section_fk" FOREIGN KEY ("company_id","scan_id","section_id") REFERENCES "public"."scan_sections"("company_id","scan_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_photo_analyses" ADD CONSTRAINT "scan_photo_analyses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_photo_analyses" ADD CONSTRAINT "scan_photo_analyses_scan_fk" FOREIGN KEY ("company_id","scan_id") REFERENCES "public"."scans"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_sections" ADD CONSTRAINT "scan_sections_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_sections" ADD CONSTRAINT "scan_sections_scan_fk" FOREIGN KEY ("company_id","scan_id") REFERENCES "public"."scans"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_property_fk" FOREIGN KEY ("company_id","property_id") REFERENCES "public"."properties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_report_fk" FOREIGN KEY ("company_id","report_id") REFERENCES "public"."reports"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_aliases" ADD CONSTRAINT "record_aliases_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_changes" ADD CONSTRAINT "sync_changes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_opt_outs" ADD CONSTRAINT "text_opt_outs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_template_lists" ADD CONSTRAINT "text_template_lists_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texting_lines" ADD CONSTRAINT "texting_lines_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_lead_fk" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."leads"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tiles" ADD CONSTRAINT "tiles_source_id_tile_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."tile_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_company_id_owner_id_index" ON "attachments" USING btree ("company_id","owner_id");--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "purchases_company_id_index" ON "purchases" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "canvass_visits_company_id_property_id_index" ON "canvass_visits" USING btree ("company_id","property_id");--> statement-breakpoint
CREATE INDEX "handoffs_by_lead" ON "handoffs" USING btree ("company_id","lead_id");--> statement-breakpoint
CREATE INDEX "handoffs_by_report" ON "handoffs" USING btree ("company_id","report_id");--> statement-breakpoint
CREATE INDEX "handoffs_pending" ON "handoffs" USING btree ("queued_at") WHERE handoff_status = 'pending';--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "inspections_company_id_property_id_index" ON "inspections" USING btree ("company_id","property_id");--> statement-breakpoint
CREATE INDEX "activities_company_id_lead_id_created_at_index" ON "activities" USING btree ("company_id","lead_id","created_at");--> statement-breakpoint
CREATE INDEX "leads_company_id_created_at_id_index" ON "leads" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "leads_company_id_property_id_index" ON "leads" USING btree ("company_id","property_id");--> statement-breakpoint
CREATE INDEX "imported_streets_by_source" ON "imported_streets" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "imported_streets_by_key" ON "imported_streets" USING btree ("street_key");--> statement-breakpoint
CREATE INDEX "imported_streets_by_term" ON "imported_streets" USING gin ("search_terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "imported_streets_by_position" ON "imported_streets" USING gist (point(lng, lat));--> statement-breakpoint
CREATE INDEX "properties_by_street" ON "properties" USING btree ("company_id","street_key","house_number_value");--> statement-breakpoint
CREATE INDEX "properties_by_house_number" ON "properties" USING btree ("company_id","house_number_value");--> statement-breakpoint
CREATE INDEX "qa_records_company_id_property_id_index" ON "qa_records" USING btree ("company_id","property_id");--> statement-breakpoint
CREATE INDEX "reports_company_id_property_id_index" ON "reports" USING btree ("company_id","property_id");--> statement-breakpoint
CREATE INDEX "scans_company_id_property_id_index" ON "scans" USING btree ("company_id","property_id");--> statement-breakpoint
CREATE INDEX "sync_changes_company_id_version_index" ON "sync_changes" USING btree ("company_id","version");--> statement-breakpoint
CREATE INDEX "texts_by_lead" ON "texts" USING btree ("company_id","lead_id","sort_order");--> statement-breakpoint
CREATE INDEX "texts_unanswered" ON "texts" USING btree ("queued_at") WHERE status = 'queued' and provider_id is null;--> statement-breakpoint
CREATE INDEX "tiles_by_source" ON "tiles" USING btree ("source_id");--> statement-breakpoint
CREATE POLICY "company_isolation" ON "attachments" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "deleted_attachments" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "users" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "purchases" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "canvass_visits" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "companies" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "crm_connections" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "handoffs" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "idempotency_records" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "inspection_findings" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "inspections" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "invitations" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "activities" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "leads" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "shared_read" ON "address_points" AS PERMISSIVE FOR SELECT TO "wythe_tenant" USING (true);--> statement-breakpoint
CREATE POLICY "shared_read" ON "address_sources" AS PERMISSIVE FOR SELECT TO "wythe_tenant" USING (true);--> statement-breakpoint
CREATE POLICY "company_isolation" ON "company_streets" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "shared_read" ON "imported_streets" AS PERMISSIVE FOR SELECT TO "wythe_tenant" USING (true);--> statement-breakpoint
CREATE POLICY "company_isolation" ON "properties" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_approvals" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_discrepancies" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_edits" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_events" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_records" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_resolutions" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_reviewers" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "qa_snapshots" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "quote_links" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "reports" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "scan_findings" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "scan_photo_analyses" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "scan_sections" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "scans" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "record_aliases" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "sync_changes" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "sync_counters" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "text_opt_outs" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "text_template_lists" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "texting_lines" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "company_isolation" ON "texts" AS PERMISSIVE FOR ALL TO "wythe_tenant" USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "shared_read" ON "tile_sources" AS PERMISSIVE FOR SELECT TO "wythe_tenant" USING (true);--> statement-breakpoint
CREATE POLICY "shared_read" ON "tiles" AS PERMISSIVE FOR SELECT TO "wythe_tenant" USING (true);