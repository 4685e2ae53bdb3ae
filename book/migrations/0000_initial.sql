CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`start_at` text DEFAULT '' NOT NULL,
	`duration_min` integer DEFAULT 0 NOT NULL,
	`series_id` text,
	`repeat_weeks` integer,
	`local_start` text DEFAULT '' NOT NULL,
	`client_id` text DEFAULT '' NOT NULL,
	`service` text DEFAULT '' NOT NULL,
	`service_items` text DEFAULT '[]' NOT NULL,
	`processing_gaps` text DEFAULT '[]' NOT NULL,
	`status` text DEFAULT 'booked' NOT NULL,
	`price` integer,
	`tip` integer,
	`payment_method` text,
	`source` text DEFAULT 'manual' NOT NULL,
	`created_at` text,
	`note` text DEFAULT '' NOT NULL,
	`formula` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `appointments_by_start` ON `appointments` (`local_start`,`status`,`payment_method`,`price`,`tip`,`service`,`client_id`);--> statement-breakpoint
CREATE INDEX `appointments_by_client` ON `appointments` (`client_id`,`status`,`local_start`,`price`);--> statement-breakpoint
CREATE INDEX `booked_appointments_by_start` ON `appointments` (`local_start`) WHERE status = 'booked';--> statement-breakpoint
CREATE INDEX `appointments_by_series` ON `appointments` (`series_id`) WHERE series_id is not null;--> statement-breakpoint
CREATE TABLE `time_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`start_at` text DEFAULT '' NOT NULL,
	`duration_min` integer DEFAULT 0 NOT NULL,
	`series_id` text,
	`repeat_weeks` integer,
	`local_start` text DEFAULT '' NOT NULL,
	`title` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `time_blocks_by_start` ON `time_blocks` (`local_start`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`first_name` text DEFAULT '' NOT NULL,
	`last_name` text DEFAULT '' NOT NULL,
	`phone` text,
	`email` text,
	`birthday` text,
	`tags` text DEFAULT '[]' NOT NULL,
	`return_interval_days` integer DEFAULT 42 NOT NULL,
	`recorded_last_visit_on` text,
	`snoozed_until` text,
	`opt_out_email` integer DEFAULT false NOT NULL,
	`opt_out_text` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`alert` text DEFAULT '' NOT NULL,
	`avatar_photo_id` text,
	`created_at` text,
	`client_since` text,
	`distinct_from_ids` text DEFAULT '[]' NOT NULL,
	`merged_into` text,
	`folded_name` text DEFAULT '' NOT NULL,
	`last_visit_on` text,
	`last_booked_on` text,
	`due_on` text GENERATED ALWAYS AS (iif(deleted, null, date(last_visit_on, '+' || return_interval_days || ' days'))) STORED,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`deleted`,`archived`,`folded_name`,`phone`);--> statement-breakpoint
CREATE INDEX `clients_by_due_date` ON `clients` (`archived`,`due_on`,`snoozed_until`,`last_booked_on`,`last_visit_on`);--> statement-breakpoint
CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`client_id` text DEFAULT '' NOT NULL,
	`invited_at` text DEFAULT '' NOT NULL,
	`message_id` text
);
--> statement-breakpoint
CREATE INDEX `invitations_by_client` ON `invitations` (`client_id`,`invited_at`);--> statement-breakpoint
CREATE TABLE `message_recipients` (
	`message_id` text NOT NULL,
	`recipient_index` integer NOT NULL,
	`client_id` text NOT NULL,
	`status` text NOT NULL,
	`error` text,
	PRIMARY KEY(`message_id`, `recipient_index`)
);
--> statement-breakpoint
CREATE INDEX `message_recipients_by_client` ON `message_recipients` (`client_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`is_in_outbox` integer NOT NULL,
	`channel` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`error` text,
	`created_at` text NOT NULL,
	`recipient_count` integer NOT NULL,
	`pending_count` integer NOT NULL,
	`sent_count` integer NOT NULL,
	`failed_count` integer NOT NULL,
	`unknown_count` integer NOT NULL,
	`skipped_count` integer NOT NULL,
	`subject` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_time` ON `messages` (`created_at`);--> statement-breakpoint
CREATE INDEX `messages_by_status` ON `messages` (`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `opt_outs` (
	`channel` text NOT NULL,
	`address` text NOT NULL,
	PRIMARY KEY(`channel`, `address`)
);
--> statement-breakpoint
CREATE TABLE `replies` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text,
	`from` text NOT NULL,
	`is_opt_out` integer NOT NULL,
	`received_at` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `replies_by_time` ON `replies` (`received_at`);--> statement-breakpoint
CREATE INDEX `replies_by_client` ON `replies` (`client_id`);--> statement-breakpoint
CREATE TABLE `note_items` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`note_id` text DEFAULT '' NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	`qty` integer DEFAULT 1 NOT NULL,
	`checked` integer DEFAULT false NOT NULL,
	`order` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `note_items_by_note` ON `note_items` (`note_id`,`order`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`kind` text DEFAULT 'note' NOT NULL,
	`client_id` text,
	`body` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`kind` text DEFAULT 'gallery' NOT NULL,
	`client_id` text,
	`appointment_id` text,
	`caption` text DEFAULT '' NOT NULL,
	`tags` text DEFAULT '[]' NOT NULL,
	`taken_at` text DEFAULT '' NOT NULL,
	`width` integer DEFAULT 0 NOT NULL,
	`height` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_client` ON `photos` (`client_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_by_appointment` ON `photos` (`appointment_id`);--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`business_name` text DEFAULT '' NOT NULL,
	`logo_photo_id` text,
	`postal_address` text DEFAULT '' NOT NULL,
	`facebook_review_link` text,
	`google_review_link` text,
	`yelp_review_link` text,
	`timezone` text DEFAULT 'UTC' NOT NULL,
	`region` text DEFAULT 'US' NOT NULL,
	`currency` text DEFAULT 'USD' NOT NULL,
	`working_hours` text DEFAULT '[{"weekday":2,"start":"09:00","end":"18:00"},{"weekday":3,"start":"09:00","end":"18:00"},{"weekday":4,"start":"09:00","end":"18:00"},{"weekday":5,"start":"09:00","end":"18:00"},{"weekday":6,"start":"09:00","end":"18:00"}]' NOT NULL,
	`sends_confirmations` integer DEFAULT false NOT NULL,
	`sends_reminders` integer DEFAULT false NOT NULL,
	`visit_message_channel` text DEFAULT 'email' NOT NULL,
	`confirmation_body` text,
	`reminder_body` text
);
--> statement-breakpoint
CREATE TABLE `reminder_outbox` (
	`appointment_id` text NOT NULL,
	`kind` text NOT NULL,
	`source_version` text DEFAULT '' NOT NULL,
	`stamp` text DEFAULT '' NOT NULL,
	`acknowledged_by` text,
	`server_start_at` text,
	`message` text,
	PRIMARY KEY(`appointment_id`, `kind`)
);
--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`duration_min` integer DEFAULT 0 NOT NULL,
	`price` integer,
	`processing_gap` text
);
--> statement-breakpoint
CREATE TABLE `change_log` (
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`version` text NOT NULL,
	`base_stamps` text NOT NULL,
	PRIMARY KEY(`collection`, `record_id`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `cloud_photo_files` (
	`variant` text NOT NULL,
	`photo_id` text NOT NULL,
	PRIMARY KEY(`photo_id`, `variant`)
);
--> statement-breakpoint
CREATE TABLE `quarantined_records` (
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`collection`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`kind` text DEFAULT 'general' NOT NULL,
	`subject` text DEFAULT '' NOT NULL,
	`body` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `website` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`field_stamps` text NOT NULL,
	`unknown_fields` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`slug` text DEFAULT '' NOT NULL,
	`headline` text DEFAULT '' NOT NULL,
	`about` text DEFAULT '' NOT NULL,
	`photo_ids` text DEFAULT '[]' NOT NULL,
	`hidden_service_ids` text DEFAULT '[]' NOT NULL,
	`palette` text DEFAULT 'juniper' NOT NULL,
	`phone` text,
	`shows_call_button` integer DEFAULT true NOT NULL,
	`shows_text_button` integer DEFAULT true NOT NULL,
	`email` text,
	`instagram_handle` text,
	`shows_postal_address` integer DEFAULT false NOT NULL,
	`is_booking_enabled` integer DEFAULT true NOT NULL
);
