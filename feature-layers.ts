/**
 * The order of each app's features, lowest first. A feature may import only those
 * before it, and the lint holds it to that. Under them all is the code that knows no
 * feature (`platform`; `session`, `ui`, `device`), and over them all is the assembly.
 */
export const FEATURE_LAYERS = {
  api: {
    sharedGround: [
      "branches",
      "destinations",
      "institutes",
      "profiles",
      "notices",
      "assignments",
      "sign-in",
      "accounts",
      "branch-events",
    ],
    studentRecords: [
      "eligibility",
      "applications",
      "messages",
      "documents",
      "shortlist",
      "visits",
      "batches",
      "notes",
    ],
    acrossFeatures: ["caseload", "changes", "account-closing", "imports", "administration"],
  },
  mobile: {
    sharedGround: [
      "crashes",
      "files",
      "branches",
      "destinations",
      "institutes",
      "notices",
      "accounts",
      "branch-events",
    ],
    studentRecords: [
      "eligibility",
      "applications",
      "documents",
      "messages",
      "shortlist",
      "visits",
      "batches",
      "notes",
    ],
    acrossFeatures: [
      "guides",
      "advice",
      "season",
      "caseload",
      "inbox",
      "events",
      "reminders",
      "news",
      "home",
      "more",
      "tabs",
    ],
  },
};
