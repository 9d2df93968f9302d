import type { Profile } from "@overseas/domain/accounts/profile";

const COUNSELLOR_ID = "00000000-0000-4000-8000-00000000000c";

export const STUDENT: Profile = {
  id: "00000000-0000-4000-8000-00000000000a",
  role: "student",
  full_name: "Asha Patil",
  phone: "+12025550100",
  phone_verified: false,
  email: "asha@example.com",
  branch_id: "00000000-0000-4000-8000-00000000000b",
  branch_name: "Pune",
  counsellor_id: COUNSELLOR_ID,
  counsellor: {
    id: COUNSELLOR_ID,
    full_name: "Meera Kulkarni",
    branch_name: "Pune",
    branch_phone: "+12025550199",
  },
  push_token: "local:test",
  muted_pushes: [],
  created_at: "2026-01-01T00:00:00.000Z",
};

export const SETTINGS = {
  toll_free_number: "1800 000 0000",
  phone_region: "IN",
  time_zone: "Asia/Kolkata",
  phone_sign_in: true,
  demo: null,
};
