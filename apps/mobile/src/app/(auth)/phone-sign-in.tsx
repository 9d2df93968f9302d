export { PhoneSignInScreen as default } from "@/features/accounts/phone-sign-in-screen";
