CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`token_hash` text NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invitations_tokenHash_unique` ON `invitations` (`token_hash`);--> statement-breakpoint
CREATE INDEX `invitations_email` ON `invitations` (`email`);--> statement-breakpoint
CREATE TABLE `login_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`user_id` text,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`hourly_rate` integer,
	`personnel_no` integer,
	`wage_type` integer,
	`is_salaried` integer DEFAULT false NOT NULL,
	`active` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `members_userId_unique` ON `members` (`user_id`);--> statement-breakpoint
CREATE INDEX `members_business` ON `members` (`business_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`name` text,
	`password_hash` text,
	`verified_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE TABLE `bank_accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`iban` text NOT NULL,
	`bank_name` text,
	`provider_account_id` text,
	`access` text,
	`consent_expires` text,
	`fetched_until` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bank_accounts_iban` ON `bank_accounts` (`business_id`,`iban`);--> statement-breakpoint
CREATE TABLE `bank_txs` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`account_id` text NOT NULL,
	`booking_date` text NOT NULL,
	`amount` integer NOT NULL,
	`counterparty` text NOT NULL,
	`counterparty_iban` text,
	`purpose` text NOT NULL,
	`layout` text NOT NULL,
	`match_status` text NOT NULL,
	`search` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bank_txs_list` ON `bank_txs` (`business_id`,`booking_date`);--> statement-breakpoint
CREATE INDEX `bank_txs_status` ON `bank_txs` (`business_id`,`match_status`,`booking_date`);--> statement-breakpoint
CREATE TABLE `payment_matches` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`tx_id` text NOT NULL,
	`kind` text NOT NULL,
	`doc_id` text NOT NULL,
	`payment_id` text NOT NULL,
	`amount` integer NOT NULL,
	`is_link` integer NOT NULL,
	`number` text NOT NULL,
	`party` text NOT NULL,
	`party_key` text NOT NULL,
	`iban` text
);
--> statement-breakpoint
CREATE INDEX `payment_matches_tx` ON `payment_matches` (`tx_id`);--> statement-breakpoint
CREATE INDEX `payment_matches_payer` ON `payment_matches` (`business_id`,`iban`,`party_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `payment_matches_payment` ON `payment_matches` (`payment_id`);--> statement-breakpoint
CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`profile` text NOT NULL,
	`regimes` text NOT NULL,
	`first_invoice_no` integer NOT NULL,
	`retained_until` text,
	`restored_at` text
);
--> statement-breakpoint
CREATE TABLE `counters` (
	`business_id` text NOT NULL,
	`series` text NOT NULL,
	`year` integer NOT NULL,
	`last` integer NOT NULL,
	PRIMARY KEY(`business_id`, `series`, `year`)
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`description` text,
	`unit` text NOT NULL,
	`net_price` text NOT NULL,
	`vat_rate` integer NOT NULL,
	`zero_reason` text,
	`labour_percent` text,
	`search` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_list` ON `items` (`business_id`,`search`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`address` text NOT NULL,
	`email` text,
	`phone` text,
	`contact_name` text,
	`vat_id` text,
	`leitweg_id` text,
	`register_number` text,
	`reverse_charge_until` text,
	`language` text NOT NULL,
	`payment_days` integer,
	`notes` text,
	`archived` integer NOT NULL,
	`search` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_list` ON `customers` (`business_id`,`archived`,`search`);--> statement-breakpoint
CREATE TABLE `account_overrides` (
	`business_id` text NOT NULL,
	`chart` text NOT NULL,
	`slot` text NOT NULL,
	`from_year` integer NOT NULL,
	`account` text NOT NULL,
	`label` text,
	PRIMARY KEY(`business_id`, `chart`, `slot`, `from_year`)
);
--> statement-breakpoint
CREATE TABLE `advisers` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`settings` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `datev_exports` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`status` text NOT NULL,
	`from` text,
	`to` text NOT NULL,
	`with_payments` integer NOT NULL,
	`count` integer DEFAULT 0 NOT NULL,
	`file_key` text,
	`first_pending_id` integer DEFAULT 0 NOT NULL,
	`years` text DEFAULT '[]' NOT NULL,
	`failure` text,
	`mailed_to` text,
	`mailed_at` text
);
--> statement-breakpoint
CREATE INDEX `datev_exports_list` ON `datev_exports` (`business_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `exported_postings` (
	`posting_id` integer PRIMARY KEY NOT NULL,
	`export_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `partner_accounts` (
	`business_id` text NOT NULL,
	`partner_id` text NOT NULL,
	`role` text NOT NULL,
	`number` integer NOT NULL,
	`assigned` integer,
	`export_id` text,
	PRIMARY KEY(`business_id`, `partner_id`)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `partner_accounts_number` ON `partner_accounts` (`business_id`,`number`);--> statement-breakpoint
CREATE TABLE `document_readings` (
	`document_id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`reading` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `document_translations` (
	`document_id` text NOT NULL,
	`language` text NOT NULL,
	`business_id` text NOT NULL,
	`status` text NOT NULL,
	`summary` text,
	`text` text,
	`is_complete` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`document_id`, `language`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`member_id` text,
	`kind` text,
	`status` text NOT NULL,
	`failure` text,
	`file_key` text,
	`file_name` text,
	`supplier` text,
	`supplier_id` text,
	`number` text,
	`doc_date` text,
	`list_date` text NOT NULL,
	`currency` text DEFAULT 'EUR' NOT NULL,
	`gross` integer,
	`vat` integer,
	`open_total` integer DEFAULT 0 NOT NULL,
	`serial` integer,
	`is_small_business` integer DEFAULT false NOT NULL,
	`fingerprint` text,
	`last_deadline` text,
	`booking` text,
	`deadlines` text DEFAULT '[]' NOT NULL,
	`search` text NOT NULL,
	FOREIGN KEY (`supplier_id`) REFERENCES `suppliers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `documents_list` ON `documents` (`business_id`,`list_date`);--> statement-breakpoint
CREATE INDEX `documents_status` ON `documents` (`business_id`,`status`,`list_date`);--> statement-breakpoint
CREATE INDEX `documents_sums` ON `documents` (`business_id`,`status`,`list_date`,`gross`);--> statement-breakpoint
CREATE INDEX `documents_kind` ON `documents` (`business_id`,`kind`,`list_date`);--> statement-breakpoint
CREATE INDEX `documents_member` ON `documents` (`business_id`,`member_id`,`list_date`);--> statement-breakpoint
CREATE INDEX `documents_unpaid` ON `documents` (`business_id`,`list_date`,`open_total`) WHERE open_total <> 0;--> statement-breakpoint
CREATE INDEX `documents_supplier` ON `documents` (`business_id`,`supplier_id`,`number`);--> statement-breakpoint
CREATE INDEX `documents_amount` ON `documents` (`business_id`,`gross`,`doc_date`);--> statement-breakpoint
CREATE INDEX `documents_fingerprint` ON `documents` (`business_id`,`fingerprint`);--> statement-breakpoint
CREATE INDEX `documents_deadline` ON `documents` (`business_id`,`last_deadline`);--> statement-breakpoint
CREATE UNIQUE INDEX `documents_serial` ON `documents` (`business_id`,`serial`);--> statement-breakpoint
CREATE TABLE `expense_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`document_id` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`via` text NOT NULL,
	`is_with_booking` integer NOT NULL,
	`bank_tx_id` text,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expense_payments_document` ON `expense_payments` (`document_id`);--> statement-breakpoint
CREATE INDEX `expense_payments_amount` ON `expense_payments` (`business_id`,`amount`);--> statement-breakpoint
CREATE TABLE `movements` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`serial` integer NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`via` text NOT NULL,
	`description` text,
	`bank_tx_id` text,
	`undone_at` text
);
--> statement-breakpoint
CREATE INDEX `movements_list` ON `movements` (`business_id`,`date`);--> statement-breakpoint
CREATE UNIQUE INDEX `movements_serial` ON `movements` (`business_id`,`serial`);--> statement-breakpoint
CREATE TABLE `suppliers` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`key` text NOT NULL,
	`vat_id` text,
	`last_category` text,
	`search` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `suppliers_key` ON `suppliers` (`business_id`,`key`);--> statement-breakpoint
CREATE INDEX `suppliers_vat_id` ON `suppliers` (`business_id`,`vat_id`);--> statement-breakpoint
CREATE INDEX `suppliers_list` ON `suppliers` (`business_id`,`search`);--> statement-breakpoint
CREATE TABLE `file_bytes` (
	`file_key` text PRIMARY KEY NOT NULL,
	`bytes` blob NOT NULL,
	FOREIGN KEY (`file_key`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `files` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`member_id` text,
	`is_owner_only` integer NOT NULL,
	`name` text NOT NULL,
	`content_type` text NOT NULL,
	`size` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `effects` (
	`posting_id` integer NOT NULL,
	`business_id` text NOT NULL,
	`role` text NOT NULL,
	`tax_case` text,
	`net` integer NOT NULL,
	`vat` integer NOT NULL,
	`tax_date` text,
	`cash_date` text,
	FOREIGN KEY (`posting_id`) REFERENCES `postings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `effects_posting` ON `effects` (`posting_id`);--> statement-breakpoint
CREATE INDEX `effects_tax` ON `effects` (`business_id`,`tax_date`,`tax_case`,`net`,`vat`);--> statement-breakpoint
CREATE INDEX `effects_cash` ON `effects` (`business_id`,`cash_date`,`role`,`tax_case`,`net`,`vat`);--> statement-breakpoint
CREATE TABLE `postings` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`business_id` text NOT NULL,
	`source_id` text NOT NULL,
	`reversal_of` integer,
	`created_at` text NOT NULL,
	`kind` text NOT NULL,
	`booking_date` text NOT NULL,
	`tax_date` text NOT NULL,
	`amount` integer NOT NULL,
	`account` text NOT NULL,
	`contra` text NOT NULL,
	`tax_case` text,
	`partner_id` text,
	`reference` text NOT NULL,
	`text` text NOT NULL,
	`sales_doc_id` text,
	`document_id` text,
	`due_date` text,
	`service_date` text,
	`vat_id` text
);
--> statement-breakpoint
CREATE INDEX `postings_date` ON `postings` (`business_id`,`booking_date`);--> statement-breakpoint
CREATE INDEX `postings_private` ON `postings` (`business_id`,`booking_date`) WHERE account = 'privateDeposit' or contra = 'privateDeposit';--> statement-breakpoint
CREATE INDEX `postings_source` ON `postings` (`source_id`);--> statement-breakpoint
CREATE INDEX `postings_reversal` ON `postings` (`reversal_of`) WHERE reversal_of is not null;--> statement-breakpoint
CREATE TABLE `create_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`body_hash` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` integer PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`action` text NOT NULL,
	`member_id` text,
	`at` text NOT NULL,
	`detail` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `events_subject` ON `events` (`subject_id`);--> statement-breakpoint
CREATE INDEX `events_action` ON `events` (`business_id`,`action`,`at`);--> statement-breakpoint
CREATE TABLE `contracts` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`quote_id` text NOT NULL,
	`interval` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`bill_at` text NOT NULL,
	`price_changes` text NOT NULL,
	`drafted_until` text,
	FOREIGN KEY (`quote_id`) REFERENCES `sales_docs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `contracts_quoteId_unique` ON `contracts` (`quote_id`);--> statement-breakpoint
CREATE INDEX `contracts_list` ON `contracts` (`business_id`,`start_date`);--> statement-breakpoint
CREATE TABLE `quote_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`quote_id` text NOT NULL,
	`answer` text NOT NULL,
	`name` text,
	`member_id` text,
	`chosen_line_ids` text NOT NULL,
	`confirmation_key` text,
	`undone_at` text,
	FOREIGN KEY (`quote_id`) REFERENCES `sales_docs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`confirmation_key`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `quote_answers_quote` ON `quote_answers` (`quote_id`,`business_id`);--> statement-breakpoint
CREATE TABLE `sales_bodies` (
	`doc_id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`frozen` text,
	FOREIGN KEY (`doc_id`) REFERENCES `sales_docs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sales_docs` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`type` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`number` text,
	`customer_id` text,
	`customer_name` text NOT NULL,
	`title` text,
	`date` text NOT NULL,
	`due_date` text,
	`valid_until` text,
	`format` text NOT NULL,
	`job_id` text NOT NULL,
	`source_id` text,
	`replaces_id` text,
	`origin` text,
	`net_total` integer NOT NULL,
	`vat_total` integer NOT NULL,
	`gross_total` integer NOT NULL,
	`paid_total` integer DEFAULT 0 NOT NULL,
	`open_total` integer DEFAULT 0 NOT NULL,
	`retention_total` integer DEFAULT 0 NOT NULL,
	`retention_release` text,
	`vat_method` text,
	`tax_date` text,
	`file_key` text,
	`pdf_key` text,
	`sent_at` text,
	`reminder_level` integer DEFAULT 0 NOT NULL,
	`link_token` text,
	`search` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`file_key`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`pdf_key`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sales_docs_linkToken_unique` ON `sales_docs` (`link_token`);--> statement-breakpoint
CREATE UNIQUE INDEX `sales_docs_number` ON `sales_docs` (`business_id`,`number`,`type`);--> statement-breakpoint
CREATE INDEX `sales_docs_list` ON `sales_docs` (`business_id`,`date`,`type`,`status`,`open_total`,`gross_total`,`search`);--> statement-breakpoint
CREATE INDEX `sales_docs_customer` ON `sales_docs` (`customer_id`,`business_id`,`date`);--> statement-breakpoint
CREATE INDEX `sales_docs_job` ON `sales_docs` (`job_id`,`business_id`);--> statement-breakpoint
CREATE INDEX `sales_docs_status` ON `sales_docs` (`business_id`,`type`,`status`,`valid_until`,`net_total`);--> statement-breakpoint
CREATE INDEX `sales_docs_open` ON `sales_docs` (`business_id`,`due_date`,`open_total`,`retention_total`,`retention_release`,`search`) WHERE open_total > 0;--> statement-breakpoint
CREATE INDEX `sales_docs_overpaid` ON `sales_docs` (`business_id`,`open_total`) WHERE open_total < 0;--> statement-breakpoint
CREATE TABLE `settlements` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`doc_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`via` text,
	`amount` integer NOT NULL,
	`amounts` text NOT NULL,
	`cause_id` text,
	`undone_at` text,
	`undone_by` text,
	FOREIGN KEY (`doc_id`) REFERENCES `sales_docs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `settlements_doc` ON `settlements` (`doc_id`,`business_id`);--> statement-breakpoint
CREATE INDEX `settlements_amount` ON `settlements` (`business_id`,`amount`);--> statement-breakpoint
CREATE INDEX `settlements_date` ON `settlements` (`business_id`,`date`);--> statement-breakpoint
CREATE TABLE `texts` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`slot` text NOT NULL,
	`name` text NOT NULL,
	`text` text NOT NULL,
	`default_for` text,
	`language` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `texts_list` ON `texts` (`business_id`,`name`);--> statement-breakpoint
CREATE TABLE `tax_returns` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`kind` text NOT NULL,
	`period` text NOT NULL,
	`corrects_id` text,
	`status` text NOT NULL,
	`figures` text NOT NULL,
	`last_posting_id` integer NOT NULL,
	`checks` text,
	`service` text,
	`filer` text,
	`file_key` text,
	`sending_since` text,
	`transfer_ticket` text,
	`submitted_at` text,
	CONSTRAINT "tax_returns_ticket" CHECK((status = 'submitted') = (coalesce(transfer_ticket, '') <> ''))
);
--> statement-breakpoint
CREATE INDEX `tax_returns_period` ON `tax_returns` (`business_id`,`period`);--> statement-breakpoint
CREATE UNIQUE INDEX `tax_returns_open` ON `tax_returns` (`business_id`,`period`) WHERE status <> 'submitted';--> statement-breakpoint
CREATE TABLE `tax_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`settings` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `assignments` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`title` text NOT NULL,
	`customer_id` text,
	`quote_id` text,
	`site_address` text,
	`lat` real,
	`lng` real,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`member_ids` text NOT NULL,
	`status` text NOT NULL,
	`notes` text,
	`search` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `assignments_list` ON `assignments` (`business_id`,`start`);--> statement-breakpoint
CREATE INDEX `assignments_customer` ON `assignments` (`customer_id`);--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`member_id` text NOT NULL,
	`token` text NOT NULL,
	`platform` text,
	`muted` text NOT NULL,
	`delivered` text NOT NULL,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_token` ON `devices` (`member_id`,`token`);--> statement-breakpoint
CREATE TABLE `payroll_exports` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`month` text NOT NULL,
	`program` text NOT NULL,
	`file_key` text NOT NULL,
	`serial` integer NOT NULL,
	`totals` text NOT NULL,
	FOREIGN KEY (`file_key`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payroll_exports_month` ON `payroll_exports` (`business_id`,`month`);--> statement-breakpoint
CREATE TABLE `payroll_settings` (
	`business_id` text PRIMARY KEY NOT NULL,
	`program` text NOT NULL,
	`wage_type` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `time_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`member_id` text NOT NULL,
	`assignment_id` text,
	`start` text NOT NULL,
	`end` text,
	`break_min` integer NOT NULL,
	`notes` text,
	`line_id` text,
	`job_id` text,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignment_id`) REFERENCES `assignments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `time_entries_list` ON `time_entries` (`business_id`,`start`);--> statement-breakpoint
CREATE INDEX `time_entries_member` ON `time_entries` (`member_id`,`start`);--> statement-breakpoint
CREATE INDEX `time_entries_assignment` ON `time_entries` (`assignment_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `time_entries_running` ON `time_entries` (`member_id`) WHERE "end" is null;