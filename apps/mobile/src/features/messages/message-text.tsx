import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { openLink } from "@/ui/open-link";
import { Text, type TextProps } from "@/ui/text";
import { splitLinks } from "./split-links";

/** On the web a real anchor, which can be focused, copied and opened by the browser. */
function linkProps(url: string): Partial<TextProps> {
  const anchor = {
    role: "link",
    href: url,
    hrefAttrs: { target: "_blank", rel: "noopener noreferrer" },
  } as const;
  return Platform.OS === "web" ? anchor : { role: "link", onPress: () => void openLink(url) };
}

export function MessageText({ body }: { body: string }): ReactElement {
  return (
    <Text>
      {splitLinks(body).map(({ text, url }, index) =>
        url ? (
          <Text key={index} color="blue" style={styles.link} {...linkProps(url)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
