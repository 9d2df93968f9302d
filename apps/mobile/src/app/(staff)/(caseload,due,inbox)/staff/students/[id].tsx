export { StudentScreen as default } from "@/features/caseload/student-screen";
