export { OffersScreen as default } from "@/features/season/offers-screen";
