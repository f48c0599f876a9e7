CREATE TABLE `briefs` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`source_type` text NOT NULL,
	`raw_text` text NOT NULL,
	`script` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `briefs_projectId_unique` ON `briefs` (`project_id`);--> statement-breakpoint
CREATE TABLE `checklist_items` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`order` integer NOT NULL,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`topic` text,
	`is_first` integer DEFAULT false NOT NULL,
	`done` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `checklist_items_project` ON `checklist_items` (`project_id`);--> statement-breakpoint
CREATE TABLE `requirements` (
	`project_id` text PRIMARY KEY NOT NULL,
	`deadline` text,
	`framing` text,
	`max_file_mb` real,
	`ratios` text NOT NULL,
	`max_duration_sec` integer,
	`min_duration_sec` integer,
	`subtitles_required` integer DEFAULT false NOT NULL,
	`file_name_rule` text,
	`submit_to` text,
	`reminder_enabled` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `dna_ideas` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`palette` text NOT NULL,
	`layout` text NOT NULL,
	`pinned` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `dna_ideas_project` ON `dna_ideas` (`project_id`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`take_id` text NOT NULL,
	`content_json` text NOT NULL,
	`previous_content_json` text,
	`corrupt` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`last_saved_at` integer NOT NULL,
	FOREIGN KEY (`take_id`) REFERENCES `takes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `drafts_take` ON `drafts` (`take_id`);--> statement-breakpoint
CREATE TABLE `exported_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`required_file_id` text,
	`draft_id` text,
	`ratio` text NOT NULL,
	`file_name` text NOT NULL,
	`path` text NOT NULL,
	`thumbnail_path` text,
	`subtitle_path` text,
	`size_bytes` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`has_burnt_in_subtitles` integer DEFAULT false NOT NULL,
	`has_slate` integer DEFAULT false NOT NULL,
	`is_room_copy` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`required_file_id`) REFERENCES `required_files`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `exported_files_project` ON `exported_files` (`project_id`);--> statement-breakpoint
CREATE TABLE `required_file_clips` (
	`required_file_id` text NOT NULL,
	`order` integer NOT NULL,
	`draft_id` text NOT NULL,
	PRIMARY KEY(`required_file_id`, `order`),
	FOREIGN KEY (`required_file_id`) REFERENCES `required_files`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `required_files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`order` integer NOT NULL,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`custom_name` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `required_files_project` ON `required_files` (`project_id`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`checklist_item_id` text NOT NULL,
	`presentation_id` text,
	`kind` text NOT NULL,
	`path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`checklist_item_id`) REFERENCES `checklist_items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`presentation_id`) REFERENCES `presentations`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `attachments_project` ON `attachments` (`project_id`);--> statement-breakpoint
CREATE TABLE `presentation_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`presentation_id` text NOT NULL,
	`order` integer NOT NULL,
	`path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`focal_x` real DEFAULT 0.5 NOT NULL,
	`focal_y` real DEFAULT 0.4 NOT NULL,
	FOREIGN KEY (`presentation_id`) REFERENCES `presentations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `presentation_photos_presentation` ON `presentation_photos` (`presentation_id`);--> statement-breakpoint
CREATE TABLE `presentations` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`template` text NOT NULL,
	`fields` text NOT NULL,
	`palette` text NOT NULL,
	`paper` text NOT NULL,
	`units` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `presentations_project` ON `presentations` (`project_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`role` text DEFAULT '' NOT NULL,
	`shared_at` integer,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rehearsals` (
	`project_id` text PRIMARY KEY NOT NULL,
	`my_role` text,
	`voice_id` text,
	`character_voices` text DEFAULT '[]' NOT NULL,
	`is_detector_enabled` integer DEFAULT false NOT NULL,
	`silence_ms` integer DEFAULT 1200 NOT NULL,
	`silence_db` real DEFAULT -45 NOT NULL,
	`is_looping` integer DEFAULT false NOT NULL,
	`hide_mode` text DEFAULT 'visible' NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `script_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`order` integer NOT NULL,
	`speaker` text NOT NULL,
	`text` text NOT NULL,
	`directions` text DEFAULT '[]' NOT NULL,
	`action` text DEFAULT '' NOT NULL,
	`is_skipped` integer DEFAULT false NOT NULL,
	`recording_path` text,
	`spoken_duration_ms` integer,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `script_lines_project` ON `script_lines` (`project_id`,`order`);--> statement-breakpoint
CREATE TABLE `takes` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`label` text NOT NULL,
	`kind` text DEFAULT 'scene' NOT NULL,
	`file_path` text NOT NULL,
	`thumbnail_path` text,
	`size_bytes` integer NOT NULL,
	`duration_sec` real NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`preferred` integer DEFAULT false NOT NULL,
	`mic_peak_db` real,
	`cue_times` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `takes_project` ON `takes` (`project_id`);