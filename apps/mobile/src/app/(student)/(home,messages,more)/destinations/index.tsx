export { DestinationListScreen as default } from "@/features/guides/destination-list-screen";
