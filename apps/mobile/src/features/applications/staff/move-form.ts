import type { PickedFile } from "@overseas/client/outbox-item";
import { moveApplication } from "@overseas/domain/applications/endpoints";
import type { Status } from "@overseas/domain/applications/status";
import { z } from "zod";
import { readOffer, type TypedOffer } from "../offers/offer-form";

export interface TypedMove {
  to_status: Status;
  note: string;
  offer: TypedOffer;
  letter: PickedFile | null;
}

const moveSchema = moveApplication.body
  .pick({ to_status: true, note: true, offer: true, withdraw_ids: true })
  .extend({ letter: z.custom<PickedFile>().nullish() });
export type Move = z.infer<typeof moveSchema>;

/** Terms that were typed before another status was chosen are neither judged nor sent. */
function readMove({ offer, letter, ...move }: TypedMove): Move {
  return move.to_status === "offer_received" ? { ...move, offer: readOffer(offer), letter } : move;
}

export const typedMoveSchema = z.custom<TypedMove>().transform(readMove).pipe(moveSchema);
