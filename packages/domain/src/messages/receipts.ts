import { z } from "zod";
import { type Message, otherSide, sideOf } from "./message.ts";

/** How far one side has received, and read. Both only rise, and read implies delivered. */
const marksSchema = z.object({ delivered_seq: z.int(), read_seq: z.int() });
export type Marks = z.infer<typeof marksSchema>;

export const receiptsSchema = z.object({ student: marksSchema, counsellor: marksSchema });
export type Receipts = z.infer<typeof receiptsSchema>;

const NO_MARKS: Marks = { delivered_seq: 0, read_seq: 0 };
export const NO_RECEIPTS: Receipts = { student: NO_MARKS, counsellor: NO_MARKS };

function higher(known: Marks, heard: Marks): Marks {
  if (heard.delivered_seq <= known.delivered_seq && heard.read_seq <= known.read_seq) return known;
  return {
    delivered_seq: Math.max(known.delivered_seq, heard.delivered_seq),
    read_seq: Math.max(known.read_seq, heard.read_seq),
  };
}

/** Replies and events arrive in any order, so each mark keeps its highest. Returns `known` if none rose. */
export function mergeReceipts(known: Receipts, heard: Receipts): Receipts {
  const student = higher(known.student, heard.student);
  const counsellor = higher(known.counsellor, heard.counsellor);
  return student === known.student && counsellor === known.counsellor
    ? known
    : { student, counsellor };
}

export type Progress = "sent" | "delivered" | "read";

export function progressOf(message: Message, receipts: Receipts): Progress {
  const { delivered_seq, read_seq } = receipts[otherSide(sideOf(message))];
  if (message.seq <= read_seq) return "read";
  return message.seq <= delivered_seq ? "delivered" : "sent";
}
