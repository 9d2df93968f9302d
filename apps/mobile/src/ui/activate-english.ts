// Hermes has no Intl.PluralRules.
import "@/device/plural-rules";
import { i18n } from "@lingui/core";
import { type CompiledMessage, compileMessage } from "@lingui/message-utils/compileMessage";

const compiled = new Map<string, CompiledMessage>();

// Messages ship as source text, and each is parsed on its first use.
i18n.setMessagesCompiler((source) => {
  const message = compiled.get(source) ?? compileMessage(source);
  compiled.set(source, message);
  return message;
});
i18n.loadAndActivate({ locale: "en", messages: {} });
