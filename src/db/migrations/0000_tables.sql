CREATE TABLE `archive_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`archive_id` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`archive_id`) REFERENCES `archives`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "archive_notes_text" CHECK(length("archive_notes"."text") between 1 and 2000)
);
--> statement-breakpoint
CREATE INDEX `archive_notes_by_archive` ON `archive_notes` (`archive_id`);--> statement-breakpoint
CREATE TABLE `interactions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`person_id` text NOT NULL,
	`at` integer NOT NULL,
	`kind` text NOT NULL,
	`warmth` integer NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "interactions_kind" CHECK("interactions"."kind" in ('call', 'message', 'visit', 'letter', 'other')),
	CONSTRAINT "interactions_warmth" CHECK("interactions"."warmth" between 1 and 5),
	CONSTRAINT "interactions_note" CHECK(length("interactions"."note") between 0 and 2000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `interactions_id_unique` ON `interactions` (`id`);--> statement-breakpoint
CREATE INDEX `interactions_by_person` ON `interactions` (`person_id`,`at`,`sequence`,`warmth`,`kind`);--> statement-breakpoint
CREATE TABLE `archives` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text,
	`person_name` text DEFAULT '' NOT NULL,
	`reason` text DEFAULT 'other' NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`letter` text DEFAULT '' NOT NULL,
	`key_dates` text DEFAULT '[]' NOT NULL,
	`cover_photo_id` text,
	`tracker_snapshot` text DEFAULT '[]' NOT NULL,
	`time_together` text,
	`draft_step` text DEFAULT 'title' NOT NULL,
	`pending_words` text,
	`created_at` integer NOT NULL,
	`finished_at` integer,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`cover_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "archives_reason" CHECK("archives"."reason" in ('died', 'grew-apart', 'moved', 'other')),
	CONSTRAINT "archives_letter" CHECK("archives"."finished_at" is null or length("archives"."letter") between 0 and 10000),
	CONSTRAINT "archives_title" CHECK("archives"."finished_at" is null or length("archives"."title") between 1 and 80)
);
--> statement-breakpoint
CREATE INDEX `archives_by_person` ON `archives` (`person_id`,`finished_at`);--> statement-breakpoint
CREATE INDEX `archives_by_cover` ON `archives` (`cover_photo_id`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`stage` text NOT NULL,
	`reminder_days` integer NOT NULL,
	`birthday` text,
	`notes` text NOT NULL,
	`cover_photo_id` text,
	`first_contact_at` integer,
	`last_contact_at` integer,
	`score` integer DEFAULT 0 NOT NULL,
	`suggestion_declined_at` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`cover_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "people_name" CHECK(length("people"."name") between 1 and 60),
	CONSTRAINT "people_type" CHECK("people"."type" in ('family', 'friend', 'partner', 'mentor', 'colleague', 'other')),
	CONSTRAINT "people_stage" CHECK("people"."stage" in ('active', 'steady', 'drifting', 'distant', 'farewell')),
	CONSTRAINT "people_interval" CHECK("people"."reminder_days" between 7 and 365),
	CONSTRAINT "people_notes" CHECK(length("people"."notes") between 0 and 2000),
	CONSTRAINT "people_score" CHECK("people"."score" between 0 and 100)
);
--> statement-breakpoint
CREATE INDEX `people_by_cover` ON `people` (`cover_photo_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`file_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`caption` text DEFAULT '' NOT NULL,
	`taken_at` text,
	`created_at` integer NOT NULL,
	`person_id` text GENERATED ALWAYS AS (case owner_type when 'person' then owner_id end) VIRTUAL,
	`archive_id` text GENERATED ALWAYS AS (case owner_type when 'archive' then owner_id end) VIRTUAL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`archive_id`) REFERENCES `archives`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photos_owner_type" CHECK("photos"."owner_type" in ('person', 'archive')),
	CONSTRAINT "photos_caption" CHECK(length("photos"."caption") between 0 and 280)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_id_unique` ON `photos` (`id`);--> statement-breakpoint
CREATE INDEX `photos_by_person` ON `photos` (`person_id`);--> statement-breakpoint
CREATE INDEX `photos_by_archive` ON `photos` (`archive_id`);--> statement-breakpoint
CREATE INDEX `photos_by_file` ON `photos` (`file_uri`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`state` text NOT NULL,
	`counted_from` integer NOT NULL,
	`interval_days` integer NOT NULL,
	`snoozed_until` integer,
	`due_at` integer NOT NULL,
	`notify_at` integer,
	`notification_id` text,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reminders_state" CHECK("reminders"."state" in ('scheduled', 'fired', 'snoozed', 'cancelled'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_by_person` ON `reminders` (`person_id`);--> statement-breakpoint
CREATE INDEX `reminders_by_due_time` ON `reminders` (`due_at`);--> statement-breakpoint
CREATE INDEX `reminders_by_notify_time` ON `reminders` (`notify_at`,`due_at`);--> statement-breakpoint
CREATE INDEX `reminders_by_notification` ON `reminders` (`notification_id`);--> statement-breakpoint
CREATE TABLE `hidden_notes` (
	`person_id` text NOT NULL,
	`kind` text NOT NULL,
	`hidden_at` integer NOT NULL,
	PRIMARY KEY(`person_id`, `kind`),
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `score_history` (
	`person_id` text NOT NULL,
	`week_start` text NOT NULL,
	`score` integer NOT NULL,
	PRIMARY KEY(`person_id`, `week_start`),
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "score_history_score" CHECK("score_history"."score" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE `stage_changes` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`person_id` text NOT NULL,
	`from_stage` text NOT NULL,
	`to_stage` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "stage_changes_from" CHECK("stage_changes"."from_stage" in ('active', 'steady', 'drifting', 'distant', 'farewell')),
	CONSTRAINT "stage_changes_to" CHECK("stage_changes"."to_stage" in ('active', 'steady', 'drifting', 'distant', 'farewell'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stage_changes_id_unique` ON `stage_changes` (`id`);--> statement-breakpoint
CREATE INDEX `stage_changes_by_person` ON `stage_changes` (`person_id`);--> statement-breakpoint
CREATE TABLE `device_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`welcomed` integer DEFAULT false NOT NULL,
	`scored_on` text,
	`notifications_allowed` integer DEFAULT false NOT NULL,
	`utc_offset` integer,
	`picking_for` text,
	`last_backup_at` integer,
	CONSTRAINT "device_state_single_row" CHECK("device_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`default_reminder_days` integer DEFAULT 30 NOT NULL,
	`quiet_start` text DEFAULT '21:00' NOT NULL,
	`quiet_end` text DEFAULT '09:00' NOT NULL,
	`lock_enabled` integer DEFAULT false NOT NULL,
	`slide_seconds` integer DEFAULT 5 NOT NULL,
	`crash_reports` integer DEFAULT false NOT NULL,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_interval" CHECK("settings"."default_reminder_days" between 7 and 365),
	CONSTRAINT "settings_slide" CHECK("settings"."slide_seconds" between 3 and 10)
);
--> statement-breakpoint
CREATE TABLE `tracker_items` (
	`id` text PRIMARY KEY NOT NULL,
	`tracker_id` text NOT NULL,
	`text` text NOT NULL,
	`position` integer NOT NULL,
	`done_at` integer,
	`outcome` text DEFAULT '' NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`tracker_id`) REFERENCES `trackers`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "tracker_items_text" CHECK(length("tracker_items"."text") between 1 and 280),
	CONSTRAINT "tracker_items_outcome" CHECK(length("tracker_items"."outcome") between 0 and 280)
);
--> statement-breakpoint
CREATE INDEX `tracker_items_by_tracker` ON `tracker_items` (`tracker_id`,`position`,`done_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `trackers` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`created_at` integer NOT NULL,
	`completed_at` integer,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "trackers_title" CHECK(length("trackers"."title") between 1 and 80),
	CONSTRAINT "trackers_kind" CHECK("trackers"."kind" in ('words', 'experiences'))
);
--> statement-breakpoint
CREATE INDEX `trackers_by_person` ON `trackers` (`person_id`);