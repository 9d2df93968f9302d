import type { Contact, StudentLabel } from "@overseas/domain/caseload/student-label";
import { foldForSearch } from "@overseas/domain/search/search-words";

function spokenName({ full_name }: Contact): string {
  return foldForSearch(full_name ?? "").replaceAll(/\s/g, "");
}

function markAmong(namesakes: readonly Contact[], student: Contact): string | null {
  const { full_name, phone, email } = student;
  if (full_name && namesakes.length === 1) return null;
  const ending = phone?.slice(-4);
  const isTheirsAlone =
    ending && !namesakes.some((other) => other !== student && other.phone?.endsWith(ending));
  return isTheirsAlone ? `··${ending}` : (email ?? phone);
}

/** Give it the whole caseload: a namesake on another page is still a namesake. */
export function withNameMarks<Student extends Contact>(
  students: readonly Student[],
): (Student & Pick<StudentLabel, "name_mark">)[] {
  return [...Map.groupBy(students, spokenName).values()].flatMap((namesakes) =>
    namesakes.map((student) => ({ ...student, name_mark: markAmong(namesakes, student) })),
  );
}

export function labelOf({ id, full_name, name_mark }: StudentLabel): StudentLabel {
  return { id, full_name, name_mark };
}

const alphabet = new Intl.Collator("en");

export function byName(
  a: Omit<StudentLabel, "name_mark">,
  b: Omit<StudentLabel, "name_mark">,
): number {
  return alphabet.compare(a.full_name ?? "", b.full_name ?? "") || alphabet.compare(a.id, b.id);
}
