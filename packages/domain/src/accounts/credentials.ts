import { z } from "zod";
import { requiredText } from "../contract/fields.ts";

const ASK_FOR_EMAIL = "Enter an e-mail address, such as asha@example.com";

export const emailField = z
  .string(ASK_FOR_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, ASK_FOR_EMAIL)
  .regex(z.regexes.email, ASK_FOR_EMAIL);

export const passwordField = z
  .string("Enter your password")
  .min(1, "Enter your password")
  .max(200, "Use at most 200 characters");

export const newPasswordField = z
  .string("Choose a password")
  .min(8, "Use at least 8 characters")
  .max(200, "Use at most 200 characters");

/** As typed. The server knows the default region, and stores the number as E.164. */
export const phoneField = requiredText(40, "Enter your phone number");

export const PHONE_CODE_DIGITS = 6;
export const PHONE_CODE_MINUTES = 10;

/** As typed or pasted: case, spaces and dashes do not count. */
export const codeField = z
  .string("Enter the code")
  .max(40, "That is too long for a code")
  .overwrite((typed) => typed.replaceAll(/[\s-]/g, "").toUpperCase())
  .min(1, "Enter the code");

/** The code of the 401 for a deleted account's refresh token. A device erases what it holds on this alone. */
export const ACCOUNT_DELETED = "account_deleted";
