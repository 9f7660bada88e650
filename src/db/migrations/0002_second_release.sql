CREATE TABLE `archive_moments` (
	`id` text PRIMARY KEY NOT NULL,
	`archive_id` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`kind` text,
	`source_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`archive_id`) REFERENCES `archives`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "archive_moments_text" CHECK(length("archive_moments"."text") between 1 and 2000)
);
--> statement-breakpoint
CREATE INDEX `archive_moments_by_archive` ON `archive_moments` (`archive_id`);--> statement-breakpoint
CREATE TABLE `hidden_patterns` (
	`kind` text PRIMARY KEY NOT NULL,
	`hidden_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `__new_archives` (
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
	`draft_choices` text DEFAULT '{}' NOT NULL,
	`is_begun` integer DEFAULT true NOT NULL,
	`is_covered` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`finished_at` integer,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`cover_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "archives_reason" CHECK("reason" in ('died', 'grew-apart', 'moved', 'had-to-leave', 'other')),
	CONSTRAINT "archives_letter" CHECK("finished_at" is null or length("letter") between 0 and 10000),
	CONSTRAINT "archives_title" CHECK("finished_at" is null or length("title") between 1 and 80)
);
--> statement-breakpoint
INSERT INTO `__new_archives`("id", "person_id", "person_name", "reason", "title", "letter", "key_dates", "cover_photo_id", "tracker_snapshot", "time_together", "draft_step", "pending_words", "created_at", "finished_at") SELECT "id", "person_id", "person_name", "reason", "title", "letter", "key_dates", "cover_photo_id", "tracker_snapshot", "time_together", "draft_step", "pending_words", "created_at", "finished_at" FROM `archives`;--> statement-breakpoint
DROP TABLE `archives`;--> statement-breakpoint
ALTER TABLE `__new_archives` RENAME TO `archives`;--> statement-breakpoint
CREATE INDEX `archives_by_person` ON `archives` (`person_id`,`finished_at`);--> statement-breakpoint
CREATE INDEX `archives_by_cover` ON `archives` (`cover_photo_id`);--> statement-breakpoint
DROP INDEX `interactions_by_person`;--> statement-breakpoint
ALTER TABLE `interactions` ADD `day` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `interactions` ADD `gathering_id` text;--> statement-breakpoint
CREATE INDEX `interactions_by_day` ON `interactions` (`day`);--> statement-breakpoint
CREATE INDEX `interactions_by_gathering` ON `interactions` (`gathering_id`) WHERE gathering_id is not null;--> statement-breakpoint
CREATE INDEX `interactions_by_person` ON `interactions` (`person_id`,`day`,`at`,`sequence`,`warmth`,`kind`);--> statement-breakpoint
ALTER TABLE `people` ADD `phone` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `people` ADD `first_contact_day` integer;--> statement-breakpoint
ALTER TABLE `people` ADD `last_contact_day` integer;--> statement-breakpoint
ALTER TABLE `people` ADD `is_taking_space` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `people` ADD `space_ended_at` integer;--> statement-breakpoint
ALTER TABLE `people` ADD `space_ended_on` integer;--> statement-breakpoint
ALTER TABLE `photos` ADD `position` integer;--> statement-breakpoint
ALTER TABLE `stage_changes` ADD `day` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `people_order` text DEFAULT 'name' NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `birthday_notices_offered` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `device_state` ADD `changed_since_backup_at` integer;--> statement-breakpoint
ALTER TABLE `device_state` ADD `backup_put_off_at` integer;--> statement-breakpoint
ALTER TABLE `device_state` ADD `passphrase_check` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `names_in_notifications` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `birthday_notices` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `weekly_look` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `tracker_items` ADD `done_on` integer;--> statement-breakpoint
ALTER TABLE `tracker_items` ADD `contact_id` text REFERENCES interactions(id) ON DELETE set null;--> statement-breakpoint
ALTER TABLE `tracker_items` ADD `let_go_on` integer;--> statement-breakpoint
ALTER TABLE `tracker_items` ADD `let_go_reason` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `tracker_items` ADD `private_note` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `tracker_items` ADD `planned_on` integer;--> statement-breakpoint
CREATE INDEX `tracker_items_by_contact` ON `tracker_items` (`contact_id`);--> statement-breakpoint
CREATE INDEX `tracker_items_by_done_day` ON `tracker_items` (`done_on`) WHERE done_on is not null;--> statement-breakpoint
CREATE INDEX `tracker_items_by_planned_day` ON `tracker_items` (`planned_on`) WHERE planned_on is not null;--> statement-breakpoint
ALTER TABLE `trackers` ADD `is_for_next_time` integer DEFAULT false NOT NULL;
ALTER TABLE `reminders` ADD `counted_from_day` integer DEFAULT 0 NOT NULL;
ALTER TABLE `reminders` ADD `snoozed_on` integer;
ALTER TABLE `people` DROP COLUMN `first_contact_at`;
ALTER TABLE `device_state` DROP COLUMN `picking_for`;
-- Each record takes its day in the zone where the phone is now.
UPDATE `interactions` SET `day` = unixepoch(`at` / 1000.0, 'unixepoch', 'localtime', 'start of day') / 86400;
UPDATE `stage_changes` SET `day` = unixepoch(`at` / 1000.0, 'unixepoch', 'localtime', 'start of day') / 86400;
UPDATE `tracker_items` SET `done_on` = unixepoch(`done_at` / 1000.0, 'unixepoch', 'localtime', 'start of day') / 86400;
UPDATE `reminders` SET `counted_from_day` = unixepoch(`counted_from` / 1000.0, 'unixepoch', 'localtime', 'start of day') / 86400;
UPDATE `settings` SET `names_in_notifications` = NOT `lock_enabled`;
-- With no day on which it was scored, the launch rebuilds all that follows from the timeline.
UPDATE `device_state` SET
	`scored_on` = NULL,
	`changed_since_backup_at` = coalesce(`last_backup_at`, (SELECT min(`created_at`) FROM `people`));
