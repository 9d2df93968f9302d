export { DueScreen as default } from "@/features/caseload/due/due-screen";
