import {
  DOCUMENT_CATEGORIES,
  DOCUMENT_STATUSES,
  SETTLEMENTS,
} from "@overseas/domain/documents/document";
import type { FileInfo } from "@overseas/domain/files/file-info";
import { FILE_MIMES } from "@overseas/domain/files/file-rules";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";
import { applications } from "../applications/tables.ts";

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    application_id: uuid().references(() => applications.id, { onDelete: "set null" }),
    category: text({ enum: DOCUMENT_CATEGORIES }).notNull(),
    type: text().notNull(),
    file_key: text().unique(),
    name: text().notNull(),
    mime: text({ enum: FILE_MIMES }).notNull(),
    size_bytes: integer().notNull(),
    preview: jsonb().$type<FileInfo["preview"]>(),
    added_by_staff: boolean().notNull().default(false),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    reject_reason: text(),
    reviewed_by: uuid().references(() => profiles.id, { onDelete: "set null" }),
    reviewed_at: instant(),
    settled_as: text({ enum: SETTLEMENTS }),
    settled_by: uuid().references(() => profiles.id, { onDelete: "set null" }),
    settled_at: instant(),
    retracted_by: uuid().references(() => profiles.id, { onDelete: "set null" }),
    retracted_at: instant(),
    replaces_id: uuid().references((): AnyPgColumn => documents.id),
    uploaded_at: instant().notNull(),
  },
  (table) => [
    check("documents_category", isOneOf(table.category, DOCUMENT_CATEGORIES)),
    check("documents_status", isOneOf(table.status, DOCUMENT_STATUSES)),
    check(
      "documents_reason",
      sql`(${table.status} = 'rejected') = (${table.reject_reason} is not null)`,
    ),
    check("documents_settled_as", isOneOf(table.settled_as, SETTLEMENTS)),
    check(
      "documents_settlement",
      sql`(${table.settled_at} is null) = (${table.settled_as} is null)
        and (${table.settled_at} is null or ${table.status} = 'rejected')`,
    ),
    check(
      "documents_retraction",
      sql`(${table.retracted_at} is null) = (${table.file_key} is not null)
        and (${table.retracted_at} is null or ${table.added_by_staff})`,
    ),
    // A paper's versions make one line, which forks only where one was retracted.
    uniqueIndex("documents_one_successor")
      .on(table.replaces_id)
      .where(sql`${table.retracted_at} is null`),
    index("documents_by_replaced")
      .on(table.replaces_id)
      .where(sql`${table.replaces_id} is not null`),
    index("documents_by_student").on(table.student_id),
    index("documents_by_application")
      .on(table.application_id)
      .where(sql`${table.application_id} is not null`),
    index("documents_pending")
      .on(table.student_id, table.uploaded_at)
      .where(sql`${table.status} = 'pending'`),
  ],
);

/** The ids of deleted documents, so that a late repeat of an upload cannot bring one back. */
export const deletedDocuments = pgTable(
  "deleted_documents",
  {
    id: uuid().primaryKey(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
  },
  (table) => [index("deleted_documents_by_student").on(table.student_id)],
);
