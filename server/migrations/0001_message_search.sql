CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "messages_search_index" ON "messages" USING gin ("body" gin_trgm_ops);
