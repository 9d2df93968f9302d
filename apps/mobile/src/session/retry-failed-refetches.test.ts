import { ApiError, localFailure } from "@overseas/client/api-error";
import { QueryObserver } from "@tanstack/react-query";
import { createQueryClient } from "./create-query-client";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function watchFailing(options, error = localFailure("unavailable")) {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockRejectedValue(error);
  const observer = new QueryObserver(queryClient, {
    queryKey: ["a"],
    queryFn,
    staleTime: 0,
    ...options,
  });
  observer.subscribe(() => {});
  return { queryClient, queryFn, observer };
}

test("older data is asked for again, ever less often, until the answer comes", async () => {
  const { queryFn, observer } = watchFailing({ initialData: "old" });
  await jest.advanceTimersByTimeAsync(6000);
  expect(queryFn).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(24_000);
  expect(queryFn).toHaveBeenCalledTimes(5);

  queryFn.mockResolvedValue("new");
  await jest.advanceTimersByTimeAsync(300_000);
  expect(observer.getCurrentResult().data).toBe("new");
  expect(queryFn).toHaveBeenCalledTimes(6);
});

test("a first load is tried again only where no screen offers Retry", async () => {
  const [shown, unseen] = [watchFailing({}), watchFailing({ meta: { showsError: false } })];
  await jest.advanceTimersByTimeAsync(6000);
  expect([shown, unseen].map(({ queryFn }) => queryFn.mock.calls.length)).toEqual([1, 3]);
});

test("a refusal is not tried again, nor is anything of a closed account", async () => {
  const refused = watchFailing(
    { initialData: "old" },
    new ApiError(403, { code: "forbidden", message: "No" }),
  );
  const closed = watchFailing({ initialData: "old" });
  await jest.advanceTimersByTimeAsync(0);
  closed.queryClient.clear();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([refused, closed].map(({ queryFn }) => queryFn.mock.calls.length)).toEqual([1, 1]);
});
