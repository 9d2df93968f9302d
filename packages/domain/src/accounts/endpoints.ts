import { z } from "zod";
import { endpoint } from "../contract/endpoint.ts";
import { idField, optionalText, requiredText } from "../contract/fields.ts";
import { PUSH_KINDS } from "../contract/push-payload.ts";
import { emailField, newPasswordField, passwordField, phoneField } from "./credentials.ts";
import { profileSchema } from "./profile.ts";

export const signInSchema = z.object({
  access_token: z.string(),
  /** Absent when it travels as a cookie. */
  refresh_token: z.string().optional(),
  profile: profileSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

/** A browser sets this to get its refresh token as an HttpOnly cookie. */
const refreshCookieField = z.boolean().optional();

/** The token itself, or the account whose cookie holds it. */
const refreshProofSchema = z.object({
  refresh_token: optionalText(200).optional(),
  account_id: idField.optional(),
});

export const signUp = endpoint({
  method: "post",
  path: "/auth/signup",
  summary: "Create a student account",
  access: "public",
  body: z.object({
    email: emailField,
    password: newPasswordField,
    refresh_cookie: refreshCookieField,
  }),
  response: signInSchema,
});

export const logIn = endpoint({
  method: "post",
  path: "/auth/login",
  summary: "Sign in by e-mail and password",
  access: "public",
  body: z.object({
    email: emailField,
    password: passwordField,
    refresh_cookie: refreshCookieField,
  }),
  response: signInSchema,
});

export const refreshSignIn = endpoint({
  method: "post",
  path: "/auth/refresh",
  summary: "Trade a refresh token for a new pair",
  access: "public",
  body: refreshProofSchema,
  response: signInSchema,
});

export const logOut = endpoint({
  method: "post",
  path: "/auth/logout",
  summary: "End a sign-in at once; safe to repeat",
  access: "public",
  body: refreshProofSchema,
});

export const getProfile = endpoint({
  method: "get",
  path: "/profile",
  summary: "The caller's profile",
  access: "signed_in",
  response: profileSchema,
});

export const updateProfile = endpoint({
  method: "patch",
  path: "/profile",
  summary: "Change the caller's details; a student's first branch assigns their counsellor",
  access: "signed_in",
  body: z
    .object({
      full_name: requiredText(120, "Enter your full name"),
      phone: phoneField,
      branch_id: z.uuid("Choose your home branch"),
      push_token: optionalText(500).nullable(),
      muted_pushes: z.array(z.enum(PUSH_KINDS)).max(PUSH_KINDS.length),
    })
    .partial(),
  response: profileSchema,
});

export const getSettings = endpoint({
  method: "get",
  path: "/settings",
  summary: "What the app needs to know of this installation",
  access: "public",
  response: z.object({
    toll_free_number: z.string(),
    phone_region: z.string(),
    time_zone: z.string(),
    /** Present in the demo only, whose figures the app labels as samples. */
    demo: z
      .object({
        password: z.string(),
        accounts: z.array(z.object({ email: z.string(), label: z.string() })),
      })
      .nullable(),
  }),
});
