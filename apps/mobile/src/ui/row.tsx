import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { radius, size, space, type Tone } from "./tokens";
import { type Action, Touchable } from "./touchable";
import { useColors } from "./use-colors";
import { useIsCramped } from "./use-is-cramped";

interface RowProps extends Action {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  /** In place of the icon tile, such as an avatar or a flag. */
  leading?: ReactNode;
  /** In place of the chevron. `null` shows nothing. */
  trailing?: ReactNode;
  /** Under the subtitle, such as tags. */
  children?: ReactNode;
  /** The row that is open or chosen. */
  selected?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  tabIndex?: 0 | -1;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  selected,
  href,
  onPress,
  ...rest
}: RowProps): ReactElement {
  const colors = useColors();
  const cramped = useIsCramped();
  const picture = icon ? <IconTile icon={icon} tone={tone} /> : leading;
  const acts = href !== undefined || onPress !== undefined;
  const chevron = acts && <Icon icon={IconChevronRight} size={18} color="muted" />;
  const content = (
    <>
      {!cramped && picture}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const look = [styles.row, selected && { backgroundColor: colors.blueTint }];
  return acts ? (
    <Touchable {...rest} aria-current={selected} href={href} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.control,
    paddingVertical: 6,
    // The highlight and the focus ring reach a little past the content.
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
  extra: { gap: space.xxs, marginTop: space.xs },
});
