import { useLingui } from "@lingui/react/macro";
import { leadingApplication } from "@overseas/domain/applications/leading-application";
import { agendaOf } from "@overseas/domain/applications/urgency";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { EmptyState } from "@/ui/empty-state";
import { firstName } from "@/ui/first-name";
import { QueryView } from "@/ui/query-view";
import { Stack } from "@/ui/stack";
import { useRoom } from "@/ui/use-room";
import { inOrderStarted } from "../in-order-started";
import type { OfferLetters } from "../offers/offer-letters";
import { useTimelinesAhead } from "../timeline/use-whole-timeline";
import { useApplications } from "../use-applications";
import { useMoment } from "../use-moment";
import { ApplicationRows } from "./application-rows";
import { OpenApplication } from "./open-application";

/** From this width an application takes one line, and its steps and offer sit side by side. */
const DESK_WIDTH = 740;

interface StaffApplicationsProps {
  studentId: string;
  studentName: string;
  /** The application that the address names in `application_id`. */
  focusId?: string;
  letters: OfferLetters;
}

/** All of a student's applications as rows that keep their places, and the open one under them. */
export function StaffApplications({
  studentId,
  studentName,
  focusId,
  letters,
}: StaffApplicationsProps): ReactElement {
  const { t } = useLingui();
  const moment = useMoment();
  const room = useRoom();
  const query = useApplications(studentId);
  useTimelinesAhead(query.data);
  const all = inOrderStarted(query.data ?? []);

  // The most pressing one opens first, and stays open once it has been dealt with.
  const [openId, setOpenId] = useState<string>();
  const open =
    all.find(({ id }) => id === focusId) ??
    all.find(({ id }) => id === openId) ??
    agendaOf(all, moment, "counsellor").find(({ group }) => group !== "later")?.application ??
    leadingApplication(all);
  if (open && open.id !== openId) setOpenId(open.id);

  function show(id: string): void {
    router.setParams({ application_id: id });
  }

  const isDesk = room.width >= DESK_WIDTH;
  return (
    <Stack onLayout={room.onLayout}>
      <QueryView query={query}>
        {() =>
          open ? (
            <>
              <ApplicationRows all={all} openId={open.id} isDesk={isDesk} onShow={show} />
              <OpenApplication
                key={open.id}
                application={open}
                all={all}
                studentName={firstName(studentName)}
                letters={letters}
                isDesk={isDesk}
                onShow={show}
              />
            </>
          ) : (
            <EmptyState
              icon={IconRoute}
              title={t`No applications yet`}
              message={t`Add the first one, as a draft or at the status that it has reached.`}
            />
          )
        }
      </QueryView>
    </Stack>
  );
}
