CREATE TABLE "wrong_codes" (
	"account_id" uuid NOT NULL,
	"address" text NOT NULL,
	"tried_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "wrong_codes_by_account" ON "wrong_codes" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "wrong_codes_by_address" ON "wrong_codes" USING btree ("address");--> statement-breakpoint
CREATE INDEX "wrong_codes_by_time" ON "wrong_codes" USING btree ("tried_at");--> statement-breakpoint
CREATE INDEX "sessions_by_end" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "used_nonces_by_end" ON "used_nonces" USING btree ("expires_at");