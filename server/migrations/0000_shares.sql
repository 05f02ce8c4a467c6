CREATE TABLE "shares" (
	"slug" text PRIMARY KEY NOT NULL,
	"kind" text,
	"items" json,
	"revoke_hash" text,
	"created_at" timestamp with time zone,
	CONSTRAINT "whole_or_erased" CHECK (num_nulls("shares"."kind", "shares"."items", "shares"."revoke_hash", "shares"."created_at") in (0, 4))
);
