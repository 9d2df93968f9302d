export { WhereCanIGoScreen as default } from "@/features/advice/where-can-i-go-screen";
