import { endpoint, listOf } from "../contract/endpoint.ts";
import { branchSchema } from "./branch.ts";

export const listBranches = endpoint({
  method: "get",
  path: "/branches",
  summary: "Every branch, by name",
  access: "signed_in",
  response: listOf(branchSchema),
});
