import { conflict } from "../../platform/refusal.ts";
import type { Refusal } from "../../platform/refusal.ts";

const UNIQUE_VIOLATION = "23505";

/** A 409 whose message belongs beside one field. */
export function fieldConflict(code: string, field: string, message: string): Refusal {
  return Object.assign(conflict(code, message), { fields: { [field]: message } });
}

/** For `.catch`: the unique index decides who has an e-mail or number, and the loser gets `refusal`. */
export function whenTaken(refusal: Refusal): (error: unknown) => never {
  return (error) => {
    const { cause } = error as { cause?: { code?: string } };
    throw cause?.code === UNIQUE_VIOLATION ? refusal : error;
  };
}
