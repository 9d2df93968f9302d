import { createRoot } from "react-dom/client";
import { SignInScreen } from "@/features/accounts/sign-in-screen";
import { SessionProvider } from "@/session/session-provider";
import { useSession } from "@/session/session-store";
import { BaseProvider } from "@/ui/base-provider";

const SIGN_IN = "/sign-in";

export function isAtFrontDoor(): boolean {
  return (
    useSession.getState().status === "signed_out" && ["/", SIGN_IN].includes(location.pathname)
  );
}

/**
 * Draws Sign in without the router, which a first visit would otherwise wait for.
 * Once the person signs in or follows a link, resolves to the function that takes it away.
 */
export function showFrontDoor(): Promise<() => void> {
  history.replaceState(null, "", SIGN_IN);
  const container = document.getElementById("root")!;
  const root = createRoot(container);
  root.render(
    <BaseProvider>
      <SessionProvider>
        <SignInScreen />
      </SessionProvider>
    </BaseProvider>,
  );

  return new Promise((resolve) => {
    let followed: string | undefined;
    function follow(event: MouseEvent): void {
      const link = (event.target as Element).closest("a");
      if (!link || event.ctrlKey || event.metaKey || event.shiftKey) return;
      event.preventDefault();
      followed = link.href;
      resolve(close);
    }
    function close(): void {
      unsubscribe();
      container.removeEventListener("click", follow, true);
      root.unmount();
      if (followed) history.pushState(null, "", followed);
    }
    container.addEventListener("click", follow, true);
    const unsubscribe = useSession.subscribe(() => resolve(close));
  });
}
