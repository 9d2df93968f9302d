export { StudentTabs as default } from "@/features/home/student-tabs";
