ALTER TABLE "work_logs" ADD COLUMN "machine_key" text;--> statement-breakpoint
ALTER TABLE "work_logs" ADD COLUMN "item_keys" text;--> statement-breakpoint
ALTER TABLE "work_logs" ADD COLUMN "split" json;--> statement-breakpoint
CREATE INDEX "work_logs_by_machine" ON "work_logs" USING btree ("space_id","machine_key");