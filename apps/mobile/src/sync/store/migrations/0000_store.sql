CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`refreshed_at` integer,
	`mark` integer NOT NULL,
	`expires_at` integer
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rows` (
	`collection` text NOT NULL,
	`key` text NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`collection`, `key`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`json` text NOT NULL
);
