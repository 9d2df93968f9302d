import { BLANK_THREAD } from "@overseas/client/messages/thread-state";
import { act, renderHook } from "@testing-library/react-native";
import { LEAD_IN } from "./use-landing";
import { useReadingPosition } from "./use-reading-position";

const SCREEN = 600;
const DIVIDER_AT = 2000;
const rows = [
  { kind: "message", key: "read", entry: { seq: 1 } },
  { kind: "divider", key: "divider", count: 1 },
  { kind: "message", key: "unread", entry: { seq: 2 } },
];

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** A list that is moving to its divider, with an unread message of this height below it. */
async function landOnDivider(unreadHeight) {
  const heights = [DIVIDER_AT, 30, unreadHeight];
  const topOf = (index) => heights.slice(0, index).reduce((sum, height) => sum + height, 0);
  const state = BLANK_THREAD;
  const restOn = jest.fn();
  const thread = { state, newGaze: () => ({ restOn }), async load() {} };
  const { result } = await renderHook(() =>
    useReadingPosition({ thread, state, rows, isAttended: true, buttonsHeight: 0 }),
  );
  const moves = [];
  const getLayout = jest.fn((row) => heights[row] && { y: topOf(row), height: heights[row] });
  result.current.list.current = {
    getLayout,
    getFirstVisibleIndex: () => 1,
    getFirstItemOffset: () => 0,
    getWindowSize: () => ({ height: SCREEN }),
    getChildContainerDimensions: () => ({ height: topOf(3) }),
    getNativeScrollRef: () => ({
      scrollTo: ({ y }) => moves.push(y),
      scrollToEnd: () => moves.push("end"),
    }),
  };
  const tell = (event, detail) => act(() => result.current.listProps[event](detail));
  await tell("onLoad");
  return {
    tell,
    getLayout,
    end: topOf(3) - SCREEN,
    seen: () => restOn.mock.calls.flatMap(([seqs]) => seqs),
    scrollTo: (y) =>
      tell("onScroll", {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: topOf(3) },
          layoutMeasurement: { height: SCREEN },
        },
      }),
    /** Says where the list is then moved to, if anywhere. */
    async measure(index, height) {
      moves.length = 0;
      heights[index] = height;
      await tell("onContentSizeChange");
      return moves.at(-1);
    },
  };
}

async function wait(ms) {
  for (let waited = 0; waited < ms; waited += 50) await act(() => jest.advanceTimersByTime(50));
}

test("an end that the list touches on its way to the first unread does not hold it", async () => {
  const list = await landOnDivider(3000);
  await list.scrollTo(list.end);
  expect(await list.measure(0, 500)).toBe(500 + LEAD_IN);

  await list.scrollTo(500 + LEAD_IN);
  await wait(1000);
  expect(await list.measure(2, 3100)).toBeUndefined();
});

test("a slow list is held until it arrives, and what it passes is not seen", async () => {
  const list = await landOnDivider(3000);
  await list.scrollTo(0);
  await wait(400);
  expect(list.seen()).toEqual([]);
  expect(await list.measure(0, 500)).toBe(500 + LEAD_IN);

  await list.scrollTo(500 + LEAD_IN);
  await wait(200);
  expect(new Set(list.seen())).toEqual(new Set([2]));
});

test.each([
  ["a finger", (list) => list.tell("onScrollBeginDrag")],
  ["a wheel that keeps turning", () => wait(1000)],
])("%s takes over from a landing", async (_, takeOver) => {
  const list = await landOnDivider(3000);
  await list.scrollTo(100);
  await takeOver(list);
  expect(await list.measure(0, 500)).toBeUndefined();
});

test("a list whose unread messages fit the screen follows news once it has landed", async () => {
  const list = await landOnDivider(70);
  await list.scrollTo(list.end);
  await wait(150);
  expect(await list.measure(2, 3000)).toBe("end");
});

test("rows far from the screen are left alone, since asking for one changes its guessed height", async () => {
  const list = await landOnDivider(3000);
  await list.tell("onScrollBeginDrag");
  list.getLayout.mockClear();
  await list.scrollTo(list.end);
  expect(list.getLayout).toHaveBeenCalledWith(2);
  expect(list.getLayout).not.toHaveBeenCalledWith(0);
});
