export { TestPrepScreen as default } from "@/features/batches/test-prep-screen";
