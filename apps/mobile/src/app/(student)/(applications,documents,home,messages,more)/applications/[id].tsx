export { ApplicationScreen as default } from "@/features/season/application-screen";
