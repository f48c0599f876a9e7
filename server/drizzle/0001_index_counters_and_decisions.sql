DROP INDEX "decisions_created_at_index";--> statement-breakpoint
CREATE INDEX "decisions_created_at_id_index" ON "decisions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "rate_limits_subject_index" ON "rate_limits" USING btree (split_part("key", ':', 2));