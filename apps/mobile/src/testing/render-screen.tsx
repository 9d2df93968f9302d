import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { UiProvider } from "@/ui/ui-provider";

/** Draws an element as the app would: on a route, inside the kit's providers and a query cache. */
export async function renderScreen(element: ReactElement): Promise<void> {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  await renderRouter({
    index: (): ReactElement => (
      <QueryClientProvider client={client}>
        <UiProvider>{element}</UiProvider>
      </QueryClientProvider>
    ),
  });
}
