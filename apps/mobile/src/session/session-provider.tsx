import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { LayerProviders } from "../device/top-layer-props";
import { publicQueries } from "./public-queries";
import { type Session, useSession } from "./session-store";

type SignedIn = Extract<Session, { status: "signed_in" }>;

// A context, not the store: screens then lose the account in the render that removes them.
const SignedInContext = createContext<SignedIn | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const signedIn = session.status === "signed_in" ? session : null;
  const provide = (content: ReactNode): ReactElement => (
    <QueryClientProvider client={signedIn?.account.queryClient ?? publicQueries}>
      <SignedInContext value={signedIn}>
        <LayerProviders value={provide}>{content}</LayerProviders>
      </SignedInContext>
    </QueryClientProvider>
  );
  return provide(children);
}

export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error("This component belongs inside a signed-in route group");
  return signedIn;
}
