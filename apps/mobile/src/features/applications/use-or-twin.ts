import { t } from "@lingui/core/macro";
import { ApiError } from "@overseas/client/api-error";
import type { Application } from "@overseas/domain/applications/application";
import { getApplication } from "@overseas/domain/applications/endpoints";
import { toast } from "sonner-native";
import { useApi } from "@/session/use-api";

/** Gives the application that was started or, if the same one is already open, that one. */
export function useOrTwin(): (starting: Promise<Application>) => Promise<Application> {
  const api = useApi();
  return async (starting) => {
    try {
      return await starting;
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "duplicate")) throw error;
      const id = String(error.detail.application_id);
      const twin = await api.call(getApplication, { params: { id } });
      toast.info(t`That application is already open. Here it is.`);
      return twin;
    }
  };
}
