export { StudentAdvice as StudentEligibility } from "@/features/advice/student-advice";
