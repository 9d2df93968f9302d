import { idField } from "@overseas/domain/contract/fields";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import type { Outlook } from "@overseas/domain/eligibility/prospects";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { useProfile } from "@/session/use-profile";
import { useNow } from "@/ui/use-now";

/** The level shown to someone who has not chosen one. */
const USUAL_LEVEL: TargetLevel = "PG";

export interface Reader {
  isStaff: boolean;
  /** Undefined for staff who are reading for nobody in particular. */
  studentId: string | undefined;
  eligibility: Eligibility | undefined;
  situation: Omit<Outlook, "rates">;
  setLevel: (level: TargetLevel) => void;
}

/** Whom a guide answers: the student, or the one that a counsellor's link names. */
export function useReader(): Reader {
  const { id, role } = useProfile();
  const isStaff = role === "counsellor";
  const named = idField.safeParse(useLocalSearchParams().student).data;
  const studentId = isStaff ? named : id;
  const eligibility = useEligibility(studentId, studentId !== undefined).data;
  const [picked, setLevel] = useState<TargetLevel>();
  const ownLevel = eligibility?.qualification?.target_level;
  const level = picked ?? ownLevel ?? USUAL_LEVEL;
  const situation = {
    level,
    assessments: eligibility && level === ownLevel ? eligibility.items : [],
    facts: eligibility?.qualification ?? null,
    budget: eligibility?.budget ?? null,
    today: useNow(),
  };
  return { isStaff, studentId, eligibility, situation, setLevel };
}
