import { useLingui } from "@lingui/react/macro";
import type { Step } from "@overseas/domain/applications/step";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { type Action, Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { useIsOnline } from "@/ui/use-is-online";
import { useSinglePress } from "@/ui/use-single-press";
import { WrapItem } from "@/ui/wrap-item";
import { DueTag } from "./due-tag";
import { StepMark } from "./step-mark";

/** What pressing a step's mark does. */
export interface Tick {
  label: string;
  onPress: () => Promise<unknown>;
}

interface StepRowProps extends Action {
  step: Step;
  caption: string;
  /** Whether a near or missed date is pressed on the reader. */
  countsDown: boolean;
  tick?: Tick;
  quiet?: boolean;
  /** Buttons, after the words or under them where there is no room. */
  children?: ReactNode;
}

/** A step that opens when pressed, except on its mark if that ticks it off. */
export function StepRow({
  step,
  caption,
  countsDown,
  tick,
  quiet,
  children,
  ...action
}: StepRowProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const offline = !useIsOnline();
  const { press, pending } = useSinglePress(tick?.onPress);
  const { text, state, returned_reason: reason } = step;
  const mark = <StepMark state={state} quiet={quiet} />;
  const Body = action.href || action.onPress ? Touchable : View;
  return (
    <Stack row wrap gap="xs" style={styles.row}>
      <WrapItem width={260}>
        {tick && (
          <Touchable
            aria-label={`${tick.label}: ${text}`}
            aria-busy={pending}
            disabled={offline}
            onPress={press}
            style={styles.tick}
          >
            {pending ? <ActivityIndicator aria-hidden color={colors.blue} /> : mark}
          </Touchable>
        )}
        <Body {...action} style={[styles.body, tick && styles.besideTick]}>
          {!tick && mark}
          <View style={styles.words}>
            <View style={[styles.title, !children && styles.tagAtEnd]}>
              <Text variant="strong">{text}</Text>
              {countsDown && <DueTag step={step} />}
            </View>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
            {reason ? <Text variant="caption" color="red">{t`Not done: ${reason}`}</Text> : null}
          </View>
        </Body>
      </WrapItem>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", paddingVertical: 6 },
  tick: {
    position: "absolute",
    top: 0,
    bottom: 0,
    // The target reaches into the card's padding, so that the mark lines up with the card's text.
    start: -10,
    width: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.target,
    borderRadius: radius.sm,
  },
  besideTick: { marginStart: size.target - 10, paddingStart: space.xxs },
  words: { flex: 1 },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  tagAtEnd: { justifyContent: "space-between" },
});
