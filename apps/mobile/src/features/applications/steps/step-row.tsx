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
import { StepMark } from "./step-mark";

/** What pressing a step's mark does. */
export interface Tick {
  label: string;
  onPress: () => Promise<boolean>;
}

interface StepRowProps extends Action {
  step: Step;
  caption: string;
  tick?: Tick;
  quiet?: boolean;
  /** After the words, or under them where there is no room. */
  children?: ReactNode;
}

/** A step whose mark ticks it off and whose words open it. */
export function StepRow({
  step: { text, state, returned_reason },
  caption,
  tick,
  quiet,
  children,
  ...action
}: StepRowProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const offline = !useIsOnline();
  const { press, pending } = useSinglePress(tick?.onPress);
  const mark = <StepMark state={state} quiet={quiet} />;
  const Words = action.href || action.onPress ? Touchable : View;
  return (
    <Stack row gap="xxs">
      {tick ? (
        <Touchable
          aria-label={`${tick.label}: ${text}`}
          aria-busy={pending}
          disabled={offline}
          onPress={press}
          style={styles.mark}
        >
          {pending ? <ActivityIndicator aria-hidden color={colors.blue} /> : mark}
        </Touchable>
      ) : (
        <View style={styles.mark}>{mark}</View>
      )}
      <View style={styles.rest}>
        <WrapItem width={170}>
          <Words {...action} style={styles.words}>
            <Text variant="strong">{text}</Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
            {returned_reason ? (
              <Text variant="caption" color="red">{t`Not done: ${returned_reason}`}</Text>
            ) : null}
          </Words>
        </WrapItem>
        {children}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    alignSelf: "flex-start",
    justifyContent: "center",
    width: size.target,
    height: size.target,
    marginTop: 6,
    // The target reaches into the card's padding, so that the mark lines up with the card's text.
    marginStart: -10,
    borderRadius: radius.pill,
  },
  rest: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: 6,
  },
  words: { justifyContent: "center", minHeight: size.target, borderRadius: radius.sm },
});
