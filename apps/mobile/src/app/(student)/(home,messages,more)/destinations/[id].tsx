export { DestinationScreen as default } from "@/features/guides/destination-screen";
