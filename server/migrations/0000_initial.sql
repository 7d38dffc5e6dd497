CREATE TABLE "companies" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"business_id" text NOT NULL,
	"country" text NOT NULL,
	"kind" text NOT NULL,
	"modules" text[] NOT NULL,
	"link_code" text,
	"managed_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "companies_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "company_kind" CHECK ("companies"."kind" in ('contractor', 'customer')),
	CONSTRAINT "company_has_module" CHECK (cardinality("companies"."modules") > 0)
);
--> statement-breakpoint
CREATE TABLE "customer_links" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"contractor_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "customer_links_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"company_id" uuid NOT NULL,
	"role" text NOT NULL,
	"modules" text[],
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_by" uuid,
	"handed_over_by" uuid,
	CONSTRAINT "invites_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "invite_role" CHECK ("invites"."role" in ('admin', 'planner', 'field', 'customer_inspector'))
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"module" text NOT NULL,
	"status" text NOT NULL,
	"daily_output" double precision,
	"output_unit" text,
	"workdays" integer[],
	"outages" jsonb,
	CONSTRAINT "resources_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "resource_type" CHECK ("resources"."type" in ('harvester', 'forwarder', 'crew', 'other')),
	CONSTRAINT "resource_module" CHECK ("resources"."module" in ('harvesting', 'management', 'improvement')),
	CONSTRAINT "resource_status" CHECK ("resources"."status" in ('active', 'inactive'))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"auth_subject" text NOT NULL,
	"name" text NOT NULL,
	"company_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"modules" text[],
	CONSTRAINT "users_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "user_role" CHECK ("users"."role" in ('admin', 'planner', 'field', 'customer_inspector')),
	CONSTRAINT "user_status" CHECK ("users"."status" in ('active', 'deactivated'))
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"name" text NOT NULL,
	"company_id" uuid,
	"last_sync_at" timestamp(3) with time zone,
	CONSTRAINT "accounts_by_subject" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"space_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"tag" text NOT NULL,
	CONSTRAINT "commits_space_id_version_pk" PRIMARY KEY("space_id","version")
);
--> statement-breakpoint
CREATE TABLE "feed" (
	"space_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json" text,
	"size" integer NOT NULL,
	"staff" text NOT NULL,
	"customer_id" uuid,
	"module" text,
	"ever_staff" text NOT NULL,
	"ever_customer_id" uuid,
	CONSTRAINT "feed_space_id_id_entity_pk" PRIMARY KEY("space_id","id","entity")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"space_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"entity" text,
	"record_id" uuid,
	CONSTRAINT "receipts_space_id_user_id_change_id_pk" PRIMARY KEY("space_id","user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"ended_by_deactivation" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spaces" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"tag" text DEFAULT '' NOT NULL,
	"last_order_number" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wrong_codes" (
	"account_id" uuid NOT NULL,
	"address" text NOT NULL,
	"tried_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"by_user_id" uuid NOT NULL,
	"by_user_name" text NOT NULL,
	"avg_stems_per_ha" double precision NOT NULL,
	"damage_pct" double precision NOT NULL,
	"avg_strip_road_m" double precision,
	"plot_count" integer NOT NULL,
	"plot_ids" uuid[] NOT NULL,
	"targets" jsonb NOT NULL,
	"verdict" text NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "assessments_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "assessment_verdict" CHECK ("assessments"."verdict" in ('accepted', 'accepted_remarks', 'rejected')),
	CONSTRAINT "assessment_plots" CHECK ("assessments"."plot_count" >= 3)
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"resource_name" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"sequence" integer NOT NULL,
	"pinned" boolean,
	CONSTRAINT "assignments_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "assignment_dates" CHECK ("assignments"."end" >= "assignments"."start")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"name" text NOT NULL,
	"area_ha" double precision NOT NULL,
	"boundary" json NOT NULL,
	"holes" json,
	"state" text NOT NULL,
	"instructions" text,
	"expected_quantity" double precision,
	"expected_unit" text,
	"workable_from" date,
	"workable_until" date,
	"shelved_reason" text,
	"rework_order_id" uuid,
	CONSTRAINT "blocks_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "block_state" CHECK ("blocks"."state" in ('open', 'assigned', 'in_progress', 'done', 'assessed')),
	CONSTRAINT "block_area" CHECK ("blocks"."area_ha" > 0 and "blocks"."area_ha" <= 10000)
);
--> statement-breakpoint
CREATE TABLE "events" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"block_id" uuid,
	"kind" text NOT NULL,
	"detail" jsonb,
	"by_company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "events_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"by_company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"text" text NOT NULL,
	"kind" text,
	"lat" double precision,
	"lng" double precision,
	"internal" boolean,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notes_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "note_kind" CHECK ("notes"."kind" in ('landing', 'access', 'hazard', 'protected'))
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"contractor_id" uuid NOT NULL,
	"number" integer,
	"work_type" text NOT NULL,
	"due_date" date NOT NULL,
	"notes" text NOT NULL,
	"targets" jsonb NOT NULL,
	"status" text NOT NULL,
	"reject_reason" text,
	"recorded_by" text,
	"rework_of" uuid,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "orders_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "order_work_type" CHECK ("orders"."work_type" in ('harvesting', 'management', 'improvement')),
	CONSTRAINT "order_status" CHECK ("orders"."status" in ('draft', 'received', 'planned', 'in_progress', 'completed', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"block_id" uuid,
	"owner_entity" text,
	"owner_id" uuid,
	"remote_key" text,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	CONSTRAINT "photos_space_id_id_pk" PRIMARY KEY("space_id","id")
);
--> statement-breakpoint
CREATE TABLE "quality_plots" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"by_company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision,
	"radius_m" double precision NOT NULL,
	"stem_count" integer NOT NULL,
	"mean_height_m" double precision NOT NULL,
	"damaged_stems" integer NOT NULL,
	"strip_road_width_m" double precision,
	"stems_per_ha" double precision NOT NULL,
	"notes" text NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "quality_plots_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "plot_radius" CHECK ("quality_plots"."radius_m" between 1 and 20),
	CONSTRAINT "plot_stems" CHECK ("quality_plots"."stem_count" between 0 and 500 and "quality_plots"."damaged_stems" between 0 and "quality_plots"."stem_count"),
	CONSTRAINT "plot_height" CHECK ("quality_plots"."mean_height_m" between 0 and 60)
);
--> statement-breakpoint
CREATE TABLE "work_logs" (
	"space_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"by_company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"date" date NOT NULL,
	"hours" double precision NOT NULL,
	"quantity" double precision NOT NULL,
	"unit" text NOT NULL,
	"stage" text,
	"resource_id" uuid,
	"resource_name" text,
	"machine_key" text,
	"item_keys" text,
	"split" json,
	CONSTRAINT "work_logs_space_id_id_pk" PRIMARY KEY("space_id","id"),
	CONSTRAINT "work_log_unit" CHECK ("work_logs"."unit" in ('m3', 'ha', 'seedlings')),
	CONSTRAINT "work_log_stage" CHECK ("work_logs"."stage" in ('cut', 'roadside')),
	CONSTRAINT "work_log_amounts" CHECK ("work_logs"."hours" > 0 and "work_logs"."hours" <= 24 and "work_logs"."quantity" >= 0)
);
--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_links" ADD CONSTRAINT "customer_links_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resources" ADD CONSTRAINT "resources_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_company_id_spaces_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed" ADD CONSTRAINT "feed_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_by_block_fk" FOREIGN KEY ("space_id","block_id") REFERENCES "public"."blocks"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_by_block_fk" FOREIGN KEY ("space_id","block_id") REFERENCES "public"."blocks"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_by_order_fk" FOREIGN KEY ("space_id","order_id") REFERENCES "public"."orders"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_by_order_fk" FOREIGN KEY ("space_id","order_id") REFERENCES "public"."orders"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_by_block_fk" FOREIGN KEY ("space_id","block_id") REFERENCES "public"."blocks"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_by_block_fk" FOREIGN KEY ("space_id","block_id") REFERENCES "public"."blocks"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quality_plots" ADD CONSTRAINT "quality_plots_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quality_plots" ADD CONSTRAINT "quality_plots_by_block_fk" FOREIGN KEY ("space_id","block_id") REFERENCES "public"."blocks"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_logs" ADD CONSTRAINT "work_logs_space_id_spaces_id_fk" FOREIGN KEY ("space_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_logs" ADD CONSTRAINT "work_logs_by_block_fk" FOREIGN KEY ("space_id","block_id") REFERENCES "public"."blocks"("space_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "companies_by_link_code" ON "companies" USING btree ("link_code");--> statement-breakpoint
CREATE UNIQUE INDEX "links_by_customer" ON "customer_links" USING btree ("customer_id","space_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_by_code" ON "invites" USING btree ("code");--> statement-breakpoint
CREATE INDEX "accounts_by_company" ON "accounts" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "feed_by_version" ON "feed" USING btree ("space_id","version");--> statement-breakpoint
CREATE INDEX "feed_by_customer" ON "feed" USING btree ("space_id","ever_customer_id","version") WHERE "feed"."ever_customer_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_by_end" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "used_nonces_by_end" ON "used_nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "wrong_codes_by_account" ON "wrong_codes" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "wrong_codes_by_address" ON "wrong_codes" USING btree ("address");--> statement-breakpoint
CREATE INDEX "wrong_codes_by_time" ON "wrong_codes" USING btree ("tried_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_assessment_per_block" ON "assessments" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE INDEX "assignments_by_block" ON "assignments" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE INDEX "assignments_by_order" ON "assignments" USING btree ("space_id","order_id");--> statement-breakpoint
CREATE INDEX "assignments_by_resource" ON "assignments" USING btree ("space_id","resource_id","end");--> statement-breakpoint
CREATE INDEX "blocks_by_order" ON "blocks" USING btree ("space_id","order_id");--> statement-breakpoint
CREATE INDEX "events_by_order" ON "events" USING btree ("space_id","order_id");--> statement-breakpoint
CREATE INDEX "events_by_block" ON "events" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE INDEX "notes_by_block" ON "notes" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_by_number" ON "orders" USING btree ("space_id","number");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("space_id","customer_id");--> statement-breakpoint
CREATE INDEX "photos_by_block" ON "photos" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE INDEX "quality_plots_by_block" ON "quality_plots" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE INDEX "work_logs_by_block" ON "work_logs" USING btree ("space_id","block_id");--> statement-breakpoint
CREATE INDEX "work_logs_by_machine" ON "work_logs" USING btree ("space_id","machine_key");