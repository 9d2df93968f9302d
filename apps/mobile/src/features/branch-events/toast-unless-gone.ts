import type { ApiError } from "@overseas/client/api-error";
import { toast } from "sonner-native";

/** For giving up a seat or a slot. If an earlier tap or another device did so first, nothing went wrong. */
export function toastUnlessGone({ status, message }: ApiError): void {
  if (status !== 404) toast.error(message);
}
