import type { ReactElement, ReactNode } from "react";
import { Card } from "@/ui/card";
import { Heading } from "@/ui/heading";
import type { IconSource } from "@/ui/icon";
import { IconTile } from "@/ui/icon-tile";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { Tone } from "@/ui/tokens";

interface GuideCardProps {
  title: string;
  subtitle?: string;
  icon: IconSource;
  tone: Tone;
  children: ReactNode;
}

/** One section of a guide. The tile makes it easy to find again on a long page. */
export function GuideCard({ title, subtitle, icon, tone, children }: GuideCardProps): ReactElement {
  return (
    <Card aria-label={title}>
      <Stack row>
        <IconTile icon={icon} tone={tone} />
        <Stack fill gap="xxs">
          <Heading>{title}</Heading>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {children}
    </Card>
  );
}
