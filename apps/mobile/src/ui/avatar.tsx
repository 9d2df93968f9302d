import type { ReactElement } from "react";
import { Text } from "./text";
import { Tile } from "./tile";
import type { Tone } from "./tokens";

const TONES = ["violet", "blue", "green", "amber"] as const;

/** A person's initials. Without a tone, the name picks one, so it is the same on every screen. */
export function Avatar({ name, tone }: { name: string; tone?: Tone }): ReactElement {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  const color = tone ?? TONES[(name.codePointAt(0) ?? 0) % TONES.length] ?? "violet";
  return (
    <Tile tone={color}>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {initials.join("").toUpperCase()}
      </Text>
    </Tile>
  );
}
