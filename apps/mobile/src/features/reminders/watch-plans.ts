import { sessionsOf } from "@overseas/domain/visits/booking-rules";
import { applicationsQuery } from "@/features/applications/use-applications";
import { agendaQuery } from "@/features/caseload/due/use-agenda";
import { myVisitsQuery } from "@/features/visits/use-visits";
import type { Account } from "@/session/account";
import { type Watch, watchAll, watchPages, watchQuery } from "@/session/watch-query";
import type { Plans } from "./wanted-reminders";

interface PlansWatch extends Watch {
  data: () => Plans | undefined;
}

function watchOwnPlans({ id, api, queryClient }: Account): PlansWatch {
  const applications = watchQuery(queryClient, applicationsQuery(api, id));
  const visits = watchQuery(queryClient, myVisitsQuery(api));
  return {
    ...watchAll([applications, visits]),
    data() {
      const booked = visits.data();
      const agenda = applications
        .data()
        ?.items.flatMap((application) => application.steps.map((step) => ({ step, application })));
      return agenda && booked && { agenda, sessions: sessionsOf(booked, id) };
    },
  };
}

function watchCaseload({ api, queryClient }: Account): PlansWatch {
  const agenda = watchPages(queryClient, agendaQuery(api));
  return {
    ...agenda,
    data() {
      const caseloadDates = agenda.data()?.pages[0]?.dates;
      return caseloadDates && { caseloadDates };
    },
  };
}

/** Applications and the agenda are the queries that the screens use, so they cost no further request. */
export function watchPlans(account: Account): PlansWatch {
  return account.profile().role === "student" ? watchOwnPlans(account) : watchCaseload(account);
}
