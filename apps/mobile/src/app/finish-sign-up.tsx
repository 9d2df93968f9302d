export { FinishSignUpScreen as default } from "@/features/accounts/finish-sign-up-screen";
