export { NewMessageScreen as default } from "@/features/inbox/new-message-screen";
