export { TabStack as default } from "@/ui/tab-stack";
