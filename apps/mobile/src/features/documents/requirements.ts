import { t } from "@lingui/core/macro";
import type { Guide, VisaDocument } from "@overseas/domain/destinations/guide";
import { typeInWords } from "@overseas/domain/documents/papers";

/** One paper on the checklist. */
export interface Requirement extends Omit<VisaDocument, "detail"> {
  /** What to send, with a line for each destination that has its own say. */
  advice: string[];
}

/** What every student is asked for. The keys are those that the destinations' guides use. */
function standardPapers(): VisaDocument[] {
  return [
    {
      key: "transcripts",
      category: "academic",
      label: t`Marksheets and transcripts`,
      detail: t`Every year of your latest qualification.`,
    },
    {
      key: "degree_certificate",
      category: "academic",
      label: t`Degree certificate`,
      detail: t`A provisional one will do until the final one arrives.`,
      only_if: t`You have a degree`,
    },
    {
      key: "english_test",
      category: "academic",
      label: t`English test report`,
      detail: t`Your IELTS, TOEFL or PTE score report.`,
    },
    {
      key: "passport",
      category: "identity",
      label: t`Passport`,
      detail: t`The photo page, flat, with all four corners showing.`,
    },
    {
      key: "photo",
      category: "identity",
      label: t`Passport photos`,
      detail: t`Recent, against a plain light background.`,
    },
    {
      key: "financial_evidence",
      category: "visa",
      label: t`Bank statement`,
      detail: t`Every page, or a loan sanction letter.`,
    },
  ];
}

/** The standard papers and those of the given destinations, each once, with the optional ones last. */
export function requirementsOf(guides: readonly Guide[]): Requirement[] {
  const papers = [
    ...standardPapers(),
    ...guides.flatMap(({ name, visa }) =>
      visa.documents.map((paper) => ({ ...paper, detail: `${name}: ${paper.detail}` })),
    ),
  ];
  const byKey = new Map<string, Requirement>();
  for (const { detail, ...paper } of papers) {
    const first = byKey.get(paper.key) ?? { ...paper, advice: [] };
    // A paper is optional only if everyone who asks for it says so.
    const only_if = paper.only_if && first.only_if;
    byKey.set(paper.key, { ...first, only_if, advice: [...first.advice, detail] });
  }
  const all = [...byKey.values()];
  return [...all.filter(({ only_if }) => !only_if), ...all.filter(({ only_if }) => only_if)];
}

function plain(name: string): string {
  return name.replaceAll("_", " ").toLowerCase();
}

/** A paper that the student named for themselves still counts if the name is the checklist's. */
export function requirementFor(
  type: string,
  requirements: readonly Requirement[],
): Requirement | undefined {
  return requirements.find(({ key, label }) => [plain(key), plain(label)].includes(plain(type)));
}

export const OFFER_LETTER = { type: "offer_letter", category: "visa" } as const;

export function isOfferLetter(type: string): boolean {
  return plain(type) === plain(OFFER_LETTER.type);
}

/** Whether one copy serves every application, as a passport does and an offer letter does not. */
export function isStandardPaper(type: string): boolean {
  return standardPapers().some(({ key }) => key === type);
}

/** A type in words, even if its checklist item has since been dropped. */
export function labelFor(type: string, requirements: readonly Requirement[]): string {
  return requirementFor(type, requirements)?.label ?? typeInWords(type);
}
