import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Heading } from "./heading";
import { Stack } from "./stack";
import { space } from "./tokens";

interface SectionProps {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <Stack row spread>
        <Heading>{title}</Heading>
        {action}
      </Stack>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.xs } });
