import type { Destination } from "@overseas/domain/destinations/destination";
import type { Href } from "expo-router";
import { useProfile } from "@/session/use-profile";

interface GuideLinks {
  all: Href;
  guide: (destination: Destination) => Href;
  compare: (destinations: Destination[]) => Href;
}

/** Staff have routes of their own, where `student` names whose answers a guide opens with. */
export function useGuideLinks(studentId?: string): GuideLinks {
  const isStaff = useProfile().role === "counsellor";
  const root = isStaff ? "/staff/destinations" : "/destinations";
  const params = isStaff && studentId ? { student: studentId } : {};
  return {
    all: { pathname: root, params },
    guide: (id) => ({ pathname: `${root}/[id]`, params: { ...params, id } }),
    compare: (ids) => ({
      pathname: `${root}/compare`,
      params: ids.length > 0 ? { ...params, ids: ids.join(",") } : params,
    }),
  };
}
