export { ApplicationScreen as default } from "@/features/applications/application-screen";
