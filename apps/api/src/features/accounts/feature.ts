import { getProfile, getSettings, updateProfile } from "@overseas/domain/accounts/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { loadProfile } from "../profiles/load-profile.ts";
import { smsGatewayOf } from "../sign-in/sms-gateway.ts";
import { changeProfile } from "./change-profile.ts";
import { profiles } from "../profiles/tables.ts";

export const accountsFeature: Feature = {
  routes: [
    route(getProfile, ({ db }, { actor }) => loadProfile(db, actor.id)),
    route(updateProfile, (platform, { actor, body }) => changeProfile(platform, actor, body)),
    route(getSettings, ({ config }) => ({
      toll_free_number: config.TOLL_FREE_NUMBER,
      phone_region: config.PHONE_REGION,
      time_zone: config.TIME_ZONE,
      phone_sign_in: smsGatewayOf(config) !== null,
      demo: config.demo,
    })),
  ],
  watches: [{ topics: ["profile", "caseload", "threads", "applications"], rows: profiles.id }],
};
