import type { TextInputProps } from "react-native";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keyboard and autofill that each kind of account field asks for. */
export const INPUT_KINDS = {
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: { ...VERBATIM, autoComplete: "email", inputMode: "email" },
  phone: { autoComplete: "tel", inputMode: "tel" },
  password: { ...VERBATIM, autoComplete: "current-password", secureTextEntry: true },
  newPassword: { ...VERBATIM, autoComplete: "new-password", secureTextEntry: true },
  textedCode: { autoComplete: "one-time-code", inputMode: "numeric" },
  spokenCode: { autoComplete: "off", autoCapitalize: "characters", autoCorrect: false },
} satisfies Record<string, TextInputProps>;
