import { useLingui } from "@lingui/react/macro";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import type { Pressing, Wait } from "@overseas/domain/caseload/pressing";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { useIsWide } from "@/ui/use-is-wide";
import { applicationToOpen } from "./row-subject";
import type { SectionName } from "./student-sections";
import { studentsIn, useStudents } from "./use-students";
import { walkFrom, walkOn } from "./walk";

const WHERE_THEY_WAIT: Record<Wait["for"], SectionName> = {
  answer: "messages",
  review: "documents",
  hand_over: "applications",
};

function sectionFor(pressing: Pressing | null): SectionName {
  return pressing?.group === "waiting" ? WHERE_THEY_WAIT[pressing.for] : "applications";
}

interface NextStudentButtonProps {
  openId: string;
  filter: StudentFilter;
}

/** Works down the list without going back to it, opening each student at what presses. */
export function NextStudentButton({ openId, filter }: NextStudentButtonProps): ReactElement {
  const { t } = useLingui();
  const isWide = useIsWide();
  const { query, students } = useStudents(filter);
  const [walk, setWalk] = useState(() => walkFrom(openId, students));
  const [shownId, setShownId] = useState(openId);

  // Their place is noted as they are opened, before any work on them can change it.
  const wasOpenedByHand = openId !== shownId && openId !== walk.openId;
  const hasJustLoaded = !walk.passed && students.some(({ id }) => id === openId);
  if (wasOpenedByHand || hasJustLoaded) setWalk(walkFrom(openId, students));
  if (openId !== shownId) setShownId(openId);

  async function openNext(loaded = query): Promise<void> {
    const list = loaded.data ? studentsIn(loaded.data) : students;
    const onward = walkOn(walk, list, !loaded.hasNextPage);
    if (onward) {
      const { next } = onward;
      const section = sectionFor(next.pressing);
      setWalk(onward.walk);
      router.setParams({
        id: next.id,
        section,
        application_id: section === "applications" ? applicationToOpen(next, filter) : undefined,
      });
    } else if (loaded.hasNextPage) {
      const longer = await loaded.fetchNextPage({ cancelRefetch: false });
      if (longer.error) toast.error(longer.error.message);
      else await openNext(longer);
    } else {
      toast(t`That is the end of the list`);
    }
  }

  const press = { icon: IconArrowRight, onPress: () => openNext() };
  if (!isWide) return <IconButton {...press} label={t`Next student`} />;
  return (
    <Button {...press} compact variant="secondary" label={t`Next`} aria-label={t`Next student`} />
  );
}
