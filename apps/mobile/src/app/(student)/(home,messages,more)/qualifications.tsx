export { QualificationsScreen as default } from "@/features/eligibility/qualifications-screen";
