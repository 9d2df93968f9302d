import type { Profile } from "@overseas/domain/accounts/profile";
import { create } from "zustand";
import type { Account } from "./account";

export type Session =
  | { status: "starting" }
  /** `hasExpired`: the server ended the sign-in, not the person. */
  | { status: "signed_out"; hasExpired: boolean }
  | { status: "signed_in"; account: Account; profile: Profile };

export const useSession = create<Session>(() => ({ status: "starting" }));

/** For code outside React. */
export function currentAccount(): Account | undefined {
  const session = useSession.getState();
  return session.status === "signed_in" ? session.account : undefined;
}

/** The part of the app that a session may see. */
export type Area = "auth" | "unfinished" | "student" | "staff";

export function areaOf(session: Session): Area {
  if (session.status !== "signed_in") return "auth";
  const { role, full_name, phone, branch_id } = session.profile;
  if (role === "counsellor") return "staff";
  return full_name && phone && branch_id ? "student" : "unfinished";
}
