import type { LiveEvent } from "@overseas/domain/contract/live-event";
import { useEffect, useEffectEvent } from "react";
import { useAccount } from "./use-account";

export function useLiveEvent<Type extends LiveEvent["type"]>(
  type: Type,
  listener: (event: Extract<LiveEvent, { type: Type }>) => void,
): void {
  const { live } = useAccount();
  const onEvent = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) listener(event as Extract<LiveEvent, { type: Type }>);
  });
  useEffect(() => live.onEvent((event) => onEvent(event)), [live]);
}
