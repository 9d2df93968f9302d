import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Banner } from "./banner";
import { Button } from "./button";
import { errorMessage } from "./error-message";

interface ShowMoreButtonProps<Data> {
  query: UseInfiniteQueryResult<Data, unknown>;
  label: string;
  /** Something that grows with each page. */
  sizeOf: (data: Data) => number;
}

/** Loads the next page of a list, if there is one. */
export function ShowMoreButton<Data>({
  query,
  label,
  sizeOf,
}: ShowMoreButtonProps<Data>): ReactElement | null {
  const { data, hasNextPage, isFetchNextPageError, error, fetchNextPage } = query;
  if (data === undefined || !hasNextPage) return null;
  const size = sizeOf(data);

  // A live refetch, already running or starting meanwhile, takes this fetch's place. So ask again.
  async function loadMore(): Promise<void> {
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.hasNextPage && sizeOf(result.data) <= size) await loadMore();
  }

  return (
    <>
      {isFetchNextPageError && <Banner tone="red" text={errorMessage(error)} />}
      <Button variant="secondary" label={label} onPress={loadMore} />
    </>
  );
}
