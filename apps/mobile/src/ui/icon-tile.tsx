import type { ReactElement } from "react";
import { Icon, type IconSource } from "./icon";
import { Tile } from "./tile";
import type { Tone } from "./tokens";

export function IconTile({ icon, tone = "blue" }: { icon: IconSource; tone?: Tone }): ReactElement {
  return (
    <Tile tone={tone}>
      <Icon icon={icon} color={tone} />
    </Tile>
  );
}
