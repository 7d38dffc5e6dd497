DROP INDEX "assignments_by_resource";--> statement-breakpoint
CREATE INDEX "assignments_by_resource" ON "assignments" USING btree ("space_id","resource_id","end");