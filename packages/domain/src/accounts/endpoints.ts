import { z } from "zod";
import { wasField } from "../contract/edit.ts";
import { endpoint } from "../contract/endpoint.ts";
import { idField, optionalText, requiredId, requiredText } from "../contract/fields.ts";
import { NOTIFICATION_KINDS } from "../contract/push-payload.ts";
import {
  codeField,
  emailField,
  newPasswordField,
  passwordField,
  phoneField,
} from "./credentials.ts";
import { profileSchema } from "./profile.ts";

const signInSchema = z.object({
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

export const requestPhoneCode = endpoint({
  method: "post",
  path: "/auth/otp/request",
  summary: "Text a one-time code to a phone, whether or not it has an account",
  access: "public",
  body: z.object({ phone: phoneField }),
  /** The number as it was read. */
  response: z.object({ phone: z.string() }),
});

export const logInByPhone = endpoint({
  method: "post",
  path: "/auth/otp/verify",
  summary:
    "Sign in to the account that proved this number; 409 no_account keeps the code for another use",
  access: "public",
  body: z.object({
    phone: phoneField,
    code: codeField,
    /** For a number that no account has proved. Left out, only a number that no account lists gets one. */
    create_account: z.boolean().optional(),
    refresh_cookie: refreshCookieField,
  }),
  response: signInSchema,
});

export const resetPassword = endpoint({
  method: "post",
  path: "/auth/password/reset",
  summary:
    "Set a password with a phone's code, or with an e-mail and an administrator's code, which also clears the phone's proof; ends other sign-ins",
  access: "public",
  body: z.object({
    phone: phoneField.optional(),
    email: emailField.optional(),
    code: codeField,
    new_password: newPasswordField,
    refresh_cookie: refreshCookieField,
  }),
  response: signInSchema,
});

export const refreshSignIn = endpoint({
  method: "post",
  path: "/auth/refresh",
  summary:
    "Trade a refresh token for a new pair; 401 account_deleted if its account has been deleted",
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
      branch_id: requiredId("Choose your home branch"),
      push_token: optionalText(500).nullable(),
      muted_pushes: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
    })
    .partial()
    .extend({ was: wasField }),
  response: profileSchema,
});

export const verifyPhone = endpoint({
  method: "post",
  path: "/profile/phone",
  summary:
    "Prove a number by its code, and make it the caller's; 409 phone_taken if it is the only way into an account with records",
  access: "signed_in",
  body: z.object({ phone: phoneField, code: codeField }),
  response: profileSchema,
});

export const changeEmail = endpoint({
  method: "put",
  path: "/account/email",
  summary:
    "Change the sign-in e-mail, given the password; a phone-only account chooses its password here",
  access: "signed_in",
  body: z.object({ email: emailField, password: passwordField }),
  response: profileSchema,
});

export const changePassword = endpoint({
  method: "put",
  path: "/account/password",
  summary: "Change the password, and end the account's other sign-ins",
  access: "signed_in",
  body: z.object({ current_password: passwordField, new_password: newPasswordField }),
});

export const deleteAccount = endpoint({
  method: "delete",
  path: "/account",
  summary: "Close the caller's account at once, and purge its data soon after",
  access: "student",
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
    /** Whether codes can be texted. */
    phone_sign_in: z.boolean(),
    /** Present in the demo only, whose figures the app labels as samples. */
    demo: z
      .object({
        password: z.string(),
        phone_code: z.string(),
        accounts: z.array(z.object({ email: z.string(), label: z.string() })),
      })
      .nullable(),
  }),
});
