export { CaseloadScreen as default } from "@/features/caseload/caseload-screen";
