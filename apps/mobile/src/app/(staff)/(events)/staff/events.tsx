export { EventsScreen as default } from "@/features/staff-events/events-screen";
