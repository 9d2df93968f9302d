export { StaffTabs as default } from "@/features/caseload/staff-tabs";
