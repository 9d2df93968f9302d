import type { Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { Link } from "@/device/routing";
import { notePress } from "./use-steady";

/** What a control does: open a route, as a real link on the web, or run a function. */
export interface Action {
  href?: Href;
  onPress?: () => unknown;
}

interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children">, Action {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and dims while pressed. */
export function Touchable({ href, onPress, style, ...rest }: TouchableProps): ReactElement {
  function press(): void {
    notePress();
    void onPress?.();
  }

  if (href === undefined || rest.disabled) {
    return <Dimming role="button" {...rest} look={style} onPress={press} />;
  }
  return (
    <Link href={href} asChild withAnchor>
      {/* Given to the Link, `onPress` would replace its own on the web and reload the page. */}
      <Dimming {...rest} look={style} onPress={press} />
    </Link>
  );
}

/** Takes its style as `look`, because a Link flattens the `style` of its child. */
function Dimming({ look, ...rest }: PressableProps & { look: StyleProp<ViewStyle> }): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [look, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
