export { DestinationListScreen as default } from "@/features/destinations/destination-list-screen";
