export { StaffTabs as default } from "@/features/tabs/staff-tabs";
