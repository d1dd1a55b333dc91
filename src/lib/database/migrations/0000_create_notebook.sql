CREATE TABLE `inspirations` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text,
	`tags` text NOT NULL,
	`savedPostId` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `inspirations_by_creation` ON `inspirations` (`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`brand` text,
	`product` text,
	`type` text,
	`minCone` text,
	`maxCone` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`minCone` text,
	`maxCone` text,
	`lines` text NOT NULL,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `library_index` (
	`recordId` text NOT NULL,
	`kind` text NOT NULL,
	`nameKey` text,
	`brandedNameKey` text,
	`searchText` text NOT NULL,
	PRIMARY KEY(`recordId`, `kind`)
);
--> statement-breakpoint
CREATE INDEX `library_index_by_name` ON `library_index` (`nameKey`,`recordId`,`kind`);--> statement-breakpoint
CREATE INDEX `library_index_by_branded_name` ON `library_index` (`brandedNameKey`);--> statement-breakpoint
CREATE TABLE `tag_index` (
	`inspirationId` text NOT NULL,
	`tag` text NOT NULL,
	`tagKey` text NOT NULL,
	FOREIGN KEY (`inspirationId`) REFERENCES `inspirations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tag_index_by_inspiration` ON `tag_index` (`inspirationId`);--> statement-breakpoint
CREATE INDEX `tag_index_by_tag` ON `tag_index` (`tagKey`,`inspirationId`);--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerType` text NOT NULL,
	`ownerId` text NOT NULL,
	`stage` text,
	`kind` text NOT NULL,
	`fileName` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`widthPx` integer,
	`heightPx` integer,
	`durationS` real,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `media_fileName_unique` ON `media` (`fileName`);--> statement-breakpoint
CREATE INDEX `media_by_owner` ON `media` (`ownerId`,`kind`,`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `pending_file_deletions` (
	`fileName` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `layer_index` (
	`layerId` text PRIMARY KEY NOT NULL,
	`pieceId` text NOT NULL,
	`materialName` text NOT NULL,
	`materialKey` text NOT NULL,
	FOREIGN KEY (`layerId`) REFERENCES `decoration_layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `layer_index_by_piece` ON `layer_index` (`pieceId`,`materialKey`);--> statement-breakpoint
CREATE INDEX `layer_index_by_material` ON `layer_index` (`materialKey`,`materialName`,`pieceId`);--> statement-breakpoint
CREATE TABLE `piece_index` (
	`pieceId` text PRIMARY KEY NOT NULL,
	`pieceNumber` integer NOT NULL,
	`stage` text NOT NULL,
	`status` text NOT NULL,
	`folderId` text,
	`formName` text,
	`formKey` text,
	`clayBodyId` text,
	`clayName` text,
	`clayKey` text,
	`shrinkage` real,
	`stageDate` text,
	`creationSortKey` text NOT NULL,
	`titleSortKey` text NOT NULL,
	`waitingSortKey` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`folderId`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`clayBodyId`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `piece_index_by_creation` ON `piece_index` (`creationSortKey`,`pieceId`);--> statement-breakpoint
CREATE INDEX `piece_index_by_title` ON `piece_index` (`titleSortKey`,`pieceId`);--> statement-breakpoint
CREATE INDEX `piece_index_by_waiting` ON `piece_index` (`waitingSortKey`,`pieceId`);--> statement-breakpoint
CREATE INDEX `piece_index_by_number` ON `piece_index` (`pieceNumber`);--> statement-breakpoint
CREATE INDEX `piece_index_by_stage` ON `piece_index` (`stage`,`status`);--> statement-breakpoint
CREATE INDEX `piece_index_by_folder` ON `piece_index` (`folderId`);--> statement-breakpoint
CREATE INDEX `piece_index_by_form` ON `piece_index` (`formKey`,`formName`,`creationSortKey`);--> statement-breakpoint
CREATE INDEX `piece_index_by_clay` ON `piece_index` (`clayKey`,`clayName`,`pieceId`);--> statement-breakpoint
CREATE INDEX `piece_index_by_shrinkage` ON `piece_index` (`clayKey`,`shrinkage`,`clayBodyId`);--> statement-breakpoint
CREATE TABLE `decoration_layers` (
	`id` text PRIMARY KEY NOT NULL,
	`pieceId` text NOT NULL,
	`order` integer NOT NULL,
	`materialId` text,
	`recipeId` text,
	`materialText` text,
	`type` text,
	`method` text,
	`coats` integer,
	`location` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`materialId`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`recipeId`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `decoration_layers_by_piece` ON `decoration_layers` (`pieceId`,`order`,`id`);--> statement-breakpoint
CREATE INDEX `decoration_layers_by_material` ON `decoration_layers` (`materialId`);--> statement-breakpoint
CREATE INDEX `decoration_layers_by_recipe` ON `decoration_layers` (`recipeId`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`pieceNumber` integer NOT NULL,
	`batchId` text,
	`title` text,
	`form` text,
	`folderId` text,
	`clayBodyId` text,
	`clayBodyText` text,
	`stage` text NOT NULL,
	`status` text NOT NULL,
	`coverMediaId` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`folderId`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`clayBodyId`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`coverMediaId`) REFERENCES `media`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `pieces_by_creation` ON `pieces` (`createdAt`,`pieceNumber`,`id`);--> statement-breakpoint
CREATE INDEX `pieces_by_number` ON `pieces` (`pieceNumber`);--> statement-breakpoint
CREATE INDEX `pieces_by_stage` ON `pieces` (`stage`,`status`);--> statement-breakpoint
CREATE INDEX `pieces_by_batch` ON `pieces` (`batchId`,`pieceNumber`);--> statement-breakpoint
CREATE INDEX `pieces_by_folder` ON `pieces` (`folderId`);--> statement-breakpoint
CREATE INDEX `pieces_by_clay_body` ON `pieces` (`clayBodyId`);--> statement-breakpoint
CREATE INDEX `pieces_by_cover` ON `pieces` (`coverMediaId`);--> statement-breakpoint
CREATE TABLE `reflections` (
	`id` text PRIMARY KEY NOT NULL,
	`pieceId` text NOT NULL,
	`worked` text,
	`improve` text,
	`date` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reflections_by_piece` ON `reflections` (`pieceId`,`date`);--> statement-breakpoint
CREATE TABLE `bisque_data` (
	`pieceId` text PRIMARY KEY NOT NULL,
	`date` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`cone` text,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `finished_data` (
	`pieceId` text PRIMARY KEY NOT NULL,
	`date` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`heightMm` real,
	`widthMm` real,
	`weightG` real,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `formed_data` (
	`pieceId` text PRIMARY KEY NOT NULL,
	`date` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`method` text,
	`heightMm` real,
	`widthMm` real,
	`wetWeightG` real,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `glaze_firing_data` (
	`pieceId` text PRIMARY KEY NOT NULL,
	`date` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`cone` text,
	`atmosphere` text,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trimmed_data` (
	`pieceId` text PRIMARY KEY NOT NULL,
	`date` text,
	`notes` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`heightMm` real,
	`widthMm` real,
	`weightG` real,
	FOREIGN KEY (`pieceId`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
