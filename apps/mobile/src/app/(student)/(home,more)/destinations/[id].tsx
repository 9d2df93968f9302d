export { DestinationScreen as default } from "@/features/destinations/destination-screen";
