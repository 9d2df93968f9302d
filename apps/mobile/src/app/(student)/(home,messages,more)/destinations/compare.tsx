export { CompareScreen as default } from "@/features/guides/compare-screen";
