import { DOCUMENT_CATEGORIES, DOCUMENT_STATUSES } from "@overseas/domain/documents/document";
import type { FileInfo } from "@overseas/domain/files/file-info";
import { FILE_MIMES } from "@overseas/domain/files/file-rules";
import { sql } from "drizzle-orm";
import { check, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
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
    file_key: text().notNull().unique(),
    name: text().notNull(),
    mime: text({ enum: FILE_MIMES }).notNull(),
    size_bytes: integer().notNull(),
    preview: jsonb().$type<FileInfo["preview"]>(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    reject_reason: text(),
    reviewed_by: uuid().references(() => profiles.id, { onDelete: "set null" }),
    reviewed_at: instant(),
    /** Unique, so a document's history is one line of versions and never forks. */
    replaces_id: uuid()
      .unique()
      .references((): AnyPgColumn => documents.id),
    uploaded_at: instant().notNull(),
  },
  (table) => [
    check("documents_category", isOneOf(table.category, DOCUMENT_CATEGORIES)),
    check("documents_status", isOneOf(table.status, DOCUMENT_STATUSES)),
    check(
      "documents_reason",
      sql`(${table.status} = 'rejected') = (${table.reject_reason} is not null)`,
    ),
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
