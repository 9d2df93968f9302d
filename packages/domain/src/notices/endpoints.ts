import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { cursorField, idField } from "../contract/fields.ts";
import { noticeSchema } from "./notice.ts";

/** More than a student can have, so theirs always come in one page. */
export const NOTICE_PAGE_SIZE = 200;

export const listNotices = endpoint({
  method: "get",
  path: "/notices",
  summary: "The caller's unseen notices, newest first: one for each subject that has changed",
  access: "signed_in",
  query: z.object({ cursor: cursorField }),
  response: listOf(noticeSchema),
});

export const markNoticesSeen = endpoint({
  method: "put",
  path: "/notices/seen",
  summary: "Settle some of the caller's notices on every device, and list those that are left",
  access: "signed_in",
  body: z.object({
    ids: z.array(idField, "Give a list of ids").max(1000, "Send at most 1,000 at a time"),
  }),
  response: listOf(noticeSchema),
});
