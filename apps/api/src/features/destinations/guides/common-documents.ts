import type { VisaDocument } from "@overseas/domain/destinations/guide";

const COMMON_DOCUMENTS = {
  passport: { label: "Passport", category: "identity" },
  photo: { label: "Passport photos", category: "identity" },
  transcripts: { label: "Marksheets and transcripts", category: "academic" },
  degree_certificate: { label: "Degree certificate", category: "academic" },
  english_test: { label: "English test report", category: "academic" },
  cv: { label: "CV", category: "academic" },
  offer_letter: { label: "Offer letter", category: "visa" },
  financial_evidence: { label: "Proof of funds", category: "visa" },
  fee_receipt: { label: "Tuition fee receipt", category: "visa" },
  health_insurance: { label: "Health insurance", category: "visa" },
  medical: { label: "Medical certificate", category: "visa" },
  statement_of_purpose: { label: "Statement of purpose", category: "visa" },
} satisfies Record<string, Pick<VisaDocument, "label" | "category">>;

/** A paper that several destinations want. It keeps one key, so a student uploads it once. */
export function common(key: keyof typeof COMMON_DOCUMENTS, detail: string): VisaDocument {
  return { key, ...COMMON_DOCUMENTS[key], detail };
}
