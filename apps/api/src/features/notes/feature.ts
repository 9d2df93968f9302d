import * as endpoints from "@overseas/domain/notes/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { listNotes } from "./read-notes.ts";
import { privateNotes } from "./tables.ts";
import { addNote, deleteNote, editNote } from "./write-notes.ts";

export const notesFeature: Feature = {
  watches: [{ topics: ["notes", "caseload"], rows: privateNotes.student_id, role: "counsellor" }],
  routes: [
    route(endpoints.listPrivateNotes, ({ db }, { actor, params, query }) =>
      listNotes(db, actor, params.id, query.cursor),
    ),
    route(endpoints.addPrivateNote, (platform, { actor, params, body }) =>
      addNote(platform, actor, params.id, body),
    ),
    route(endpoints.editPrivateNote, (platform, { actor, params, body }) =>
      editNote(platform, actor, params.id, body),
    ),
    route(endpoints.deletePrivateNote, (platform, { actor, params }) =>
      deleteNote(platform, actor, params.id),
    ),
  ],
};
