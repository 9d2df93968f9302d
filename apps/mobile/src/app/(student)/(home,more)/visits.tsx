export { VisitsScreen as default } from "@/features/visits/visits-screen";
