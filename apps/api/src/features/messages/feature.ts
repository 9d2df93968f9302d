import * as endpoints from "@overseas/domain/messages/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { notFound } from "../../platform/refusal.ts";
import { oneTripRoute, route } from "../../platform/route.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { addMessageWithFile, sendAttachment } from "./attachments.ts";
import { answerUpTo, readInbox } from "./inbox.ts";
import { raiseMarks, raiseMarksIn } from "./marks.ts";
import { findMessages, readPage, undeliveredTo, unreadIn } from "./read-messages.ts";
import { addMessage } from "./send-message.ts";
import { messages, threads } from "./tables.ts";
import { sendJson } from "../../platform/send-json.ts";

export const messagesFeature: Feature = {
  routes: [
    oneTripRoute(endpoints.sendMessage, (platform, { actor, params, body, file }) =>
      file
        ? addMessageWithFile(platform, actor, params.id, body, file)
        : addMessage(platform, actor, params.id, body),
    ),
    oneTripRoute(endpoints.listMessages, async (platform, request) =>
      sendJson(request.http, await readPage(platform, request.actor, request)),
    ),
    route(endpoints.searchMessages, (platform, request) =>
      findMessages(platform, request.actor, request),
    ),
    route(endpoints.countUnread, (platform, { actor, params }) =>
      unreadIn(platform, actor, params.id),
    ),
    route(endpoints.getAttachment, (platform, request) =>
      sendAttachment(platform, request.actor, request),
    ),
    oneTripRoute(endpoints.raiseMarks, async (platform, { actor, params, body }) => {
      const receipts = await raiseMarks(platform, actor, params.id, body);
      if (!receipts) throw notFound("student");
      return receipts;
    }),
    route(endpoints.listThreads, (platform, { actor, query }) => readInbox(platform, actor, query)),
    route(endpoints.markAnswered, (platform, { actor, params, body }) =>
      answerUpTo(platform, actor, params.id, body.seq),
    ),
    route(endpoints.sayTyping, async ({ db, bus }, { actor, params }) => {
      const student = await requireStudent(db, actor, params.id);
      const others = audienceOf(student).filter((id) => id !== actor.id);
      bus.publish(others, { type: "typing", student_id: student.id });
    }),
    route(endpoints.listUndelivered, (platform, { actor, query }) =>
      undeliveredTo(platform, actor, query.cursor),
    ),
    route(endpoints.acknowledgeDeliveries, async (platform, { actor, body }) => ({
      items: await raiseMarksIn(platform, actor, body.threads),
      next: null,
    })),
  ],
  fileColumns: [messages.attachment_key],
  watches: [{ topics: ["messages", "threads"], rows: threads.student_id }],
};
