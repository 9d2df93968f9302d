export { NotFoundScreen as default } from "@/features/accounts/not-found-screen";
