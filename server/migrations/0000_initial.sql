CREATE TABLE "hourly_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"auth_id" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text DEFAULT 'player' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_id" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "charts" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"song_id" text COLLATE "C" NOT NULL,
	"position" integer NOT NULL,
	"difficulty" text NOT NULL,
	"level" text NOT NULL,
	"constant" double precision,
	"notes" integer,
	"added_at" date
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"kind" text NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "deletions_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"portal_url" text,
	"extra_portals" jsonb NOT NULL,
	"difficulty_names" text[] NOT NULL,
	"rating_formula" text
);
--> statement-breakpoint
CREATE TABLE "machines" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"venue_id" text COLLATE "C" NOT NULL,
	"position" integer NOT NULL,
	"revision" integer NOT NULL,
	"game_id" text COLLATE "C" NOT NULL,
	"version" text NOT NULL,
	"count" integer NOT NULL,
	"queue_mode" text NOT NULL,
	"note" text,
	"price" text,
	"condition" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "songs" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"game_id" text COLLATE "C" NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"genre" text NOT NULL,
	"reading" text,
	"aliases" text[] NOT NULL,
	"added_at" date,
	"bpm" double precision,
	"bpm_min" double precision
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"region" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"aliases" text[] NOT NULL,
	"region_aliases" text[] NOT NULL,
	"hours" jsonb NOT NULL,
	"hours_note" text,
	"time_zone" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" text COLLATE "C" NOT NULL,
	"venue_id" text COLLATE "C" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourites_user_id_venue_id_pk" PRIMARY KEY("user_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "history_entries" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"kind" text NOT NULL,
	"action" text NOT NULL,
	"label" text NOT NULL,
	"author_id" text COLLATE "C",
	"by_command" boolean NOT NULL,
	"call_key" text,
	"created_at" timestamp with time zone NOT NULL,
	"added" integer NOT NULL,
	"updated" integer NOT NULL,
	"deleted" integer NOT NULL,
	CONSTRAINT "history_entries_revision_unique" UNIQUE("revision"),
	CONSTRAINT "history_entries_once" UNIQUE("call_key")
);
--> statement-breakpoint
CREATE TABLE "history_records" (
	"revision" integer NOT NULL,
	"record_id" text COLLATE "C" NOT NULL,
	"before" jsonb,
	CONSTRAINT "history_records_revision_record_id_pk" PRIMARY KEY("revision","record_id")
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"dry_run" boolean NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"stage" text DEFAULT 'reading' NOT NULL,
	"percent" integer DEFAULT 0 NOT NULL,
	"summary" jsonb,
	"failure" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_images" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"report_id" text COLLATE "C" NOT NULL,
	"position" integer NOT NULL,
	"large" "bytea" NOT NULL,
	"thumb" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_replies" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"report_id" text COLLATE "C" NOT NULL,
	"author_id" text COLLATE "C",
	"author_role" text NOT NULL,
	"call_key" text,
	"body" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "report_replies_once" UNIQUE("call_key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text COLLATE "C" NOT NULL,
	"call_key" text,
	"category" text NOT NULL,
	"target_id" text,
	"target_name" text,
	"body" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_once" UNIQUE("call_key")
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charts" ADD CONSTRAINT "charts_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machines" ADD CONSTRAINT "machines_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machines" ADD CONSTRAINT "machines_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_images" ADD CONSTRAINT "report_images_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_replies" ADD CONSTRAINT "report_replies_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_replies" ADD CONSTRAINT "report_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charts_song" ON "charts" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "deletions_feed" ON "deletions" USING btree ("kind","revision","id");--> statement-breakpoint
CREATE INDEX "games_feed" ON "games" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "machines_venue" ON "machines" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "machines_game" ON "machines" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "songs_feed" ON "songs" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "songs_game" ON "songs" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "venues_feed" ON "venues" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "venues_region" ON "venues" USING btree ("region");--> statement-breakpoint
CREATE INDEX "favourites_venue" ON "favourites" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "history_entries_feed" ON "history_entries" USING btree ("kind","revision");--> statement-breakpoint
CREATE INDEX "history_entries_author" ON "history_entries" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "history_records_record" ON "history_records" USING btree ("record_id","revision");--> statement-breakpoint
CREATE INDEX "report_images_report" ON "report_images" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "report_replies_report" ON "report_replies" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "report_replies_author" ON "report_replies" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_user" ON "reports" USING btree ("user_id","serial");--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("status","serial");