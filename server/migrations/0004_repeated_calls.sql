ALTER TABLE "history_entries" ADD COLUMN "call_key" text;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_once" UNIQUE("call_key");