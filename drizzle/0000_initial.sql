CREATE TABLE `price_books` (
	`id` text PRIMARY KEY NOT NULL,
	`book` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_errors` (
	`row_number` integer PRIMARY KEY NOT NULL,
	`line_number` integer NOT NULL,
	`column_name` text,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_items` (
	`position` integer PRIMARY KEY NOT NULL,
	`sku` text NOT NULL,
	`category` text NOT NULL,
	`brand_key` text NOT NULL,
	`is_calculated` integer NOT NULL,
	`search_text` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `price_items_sku_unique` ON `price_items` (`sku`);--> statement-breakpoint
CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unswept_directories` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drawings` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `events` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `systems` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `variants` (
	`visit_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`item` text NOT NULL,
	PRIMARY KEY(`visit_id`, `id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `visit_files` (
	`visit_id` text NOT NULL,
	`path` text NOT NULL,
	PRIMARY KEY(`visit_id`, `path`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `visit_files_by_path` ON `visit_files` (`path`);--> statement-breakpoint
CREATE TABLE `visit_price_books` (
	`visit_id` text NOT NULL,
	`price_book_id` text NOT NULL,
	PRIMARY KEY(`visit_id`, `price_book_id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`price_book_id`) REFERENCES `price_books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `visit_price_books_by_book` ON `visit_price_books` (`price_book_id`);--> statement-breakpoint
CREATE TABLE `visit_summaries` (
	`visit_id` text PRIMARY KEY NOT NULL,
	`customer_name` text NOT NULL,
	`site_address` text NOT NULL,
	`visit_date` text NOT NULL,
	`created_at` integer NOT NULL,
	`status` text NOT NULL,
	`job_description` text NOT NULL,
	`currency` text,
	`min_total_minor` integer,
	`max_total_minor` integer,
	`valid_until` text,
	`accepted_at` integer,
	`search_text` text NOT NULL,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `visit_summaries_by_date` ON `visit_summaries` (`visit_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `visit_summaries_by_status` ON `visit_summaries` (`status`,`visit_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `visit_summaries_by_acceptance` ON `visit_summaries` (`accepted_at`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_name` text NOT NULL,
	`customer_phone` text NOT NULL,
	`customer_email` text NOT NULL,
	`site_address` text NOT NULL,
	`visit_date` text NOT NULL,
	`requirements` text NOT NULL,
	`location` text,
	`material_edits` text NOT NULL,
	`quote_number` integer,
	`includes_options` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
