export { EligibilityScreen as default } from "@/features/eligibility/eligibility-screen";
