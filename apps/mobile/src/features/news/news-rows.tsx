import type { Notice, NoticeKind } from "@overseas/domain/notices/notice";
import IconBell from "@tabler/icons-react-native/IconBell";
import type { Href } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { useApplications } from "@/features/applications/use-applications";
import { useMyBatches } from "@/features/batches/use-batches";
import { useGuides } from "@/features/destinations/use-guides";
import { labelFor, requirementsOf } from "@/features/documents/requirements";
import { useChecklist } from "@/features/documents/use-checklist";
import { notificationOf } from "@/features/notices/notification-of";
import { useMyVisits } from "@/features/visits/use-visits";
import { useAccount } from "@/session/use-account";
import { useProfile } from "@/session/use-profile";
import { formatMoment } from "@/ui/format-date";
import { Row } from "@/ui/row";
import { useNow } from "@/ui/use-now";
import {
  applicationWords,
  batchWords,
  counsellorWords,
  documentWords,
  type NewsWords,
  visitWords,
} from "./news-words";

interface Props {
  notice: Notice;
}

/** Until its subject has loaded, a row says what its notification said. */
function WordedRow({ notice, words }: Props & { words?: NewsWords | null }): ReactElement {
  const { kind, subject_id, student_id, at } = notice;
  const { title, link } = notificationOf(useAccount(), { kind, id: subject_id, student_id });
  const when = formatMoment(at, useNow());
  return (
    <Row
      title={title}
      icon={IconBell}
      {...words}
      subtitle={words?.subtitle ?? when}
      trailing={null}
      href={link.href as Href}
    />
  );
}

function subjectOf<Subject extends { id: string }>(
  notice: Notice,
  among: readonly Subject[] | undefined,
): Subject | undefined {
  return among?.find(({ id }) => id === notice.subject_id);
}

function ApplicationNews({ notice }: Props): ReactElement {
  const application = subjectOf(notice, useApplications(notice.student_id).data);
  return <WordedRow notice={notice} words={application && applicationWords(application)} />;
}

function DocumentNews({ notice }: Props): ReactElement {
  const requirements = requirementsOf(useGuides().data ?? []);
  const document = subjectOf(notice, useChecklist(notice.student_id).data?.documents);
  const words = document && documentWords(document, labelFor(document.type, requirements));
  return <WordedRow notice={notice} words={words} />;
}

function VisitNews({ notice }: Props): ReactElement {
  const visit = subjectOf(notice, useMyVisits().data);
  return <WordedRow notice={notice} words={visitWords(visit, useNow())} />;
}

function BatchNews({ notice }: Props): ReactElement {
  const now = useNow();
  const batch = subjectOf(notice, useMyBatches().data);
  return <WordedRow notice={notice} words={batch && batchWords(batch, now)} />;
}

function CounsellorNews({ notice }: Props): ReactElement {
  const { counsellor } = useProfile();
  return <WordedRow notice={notice} words={counsellor && counsellorWords(counsellor.full_name)} />;
}

/** Each loads its own subject, so Home fetches nothing for a kind that has no news. */
export const NEWS_ROWS: Record<NoticeKind, ComponentType<Props>> = {
  application: ApplicationNews,
  document: DocumentNews,
  visit: VisitNews,
  batch: BatchNews,
  counsellor: CounsellorNews,
};
