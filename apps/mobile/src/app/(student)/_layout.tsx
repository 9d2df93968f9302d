export { StudentTabs as default } from "@/features/tabs/student-tabs";
