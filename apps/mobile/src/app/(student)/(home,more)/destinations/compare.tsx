export { CompareScreen as default } from "@/features/destinations/compare-screen";
