export { timelineEntries } from "./timeline/timeline-entries";
