import { createQueryClient } from "./create-query-client";

/** Holds what belongs to no account, and so outlives a sign-out. */
export const publicQueries = createQueryClient();
