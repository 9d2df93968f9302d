import { BLANK_THREAD } from "@overseas/client/messages/thread-state";
import { act, renderHook } from "@testing-library/react-native";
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
  const layouts = [
    { y: 0, height: DIVIDER_AT },
    { y: DIVIDER_AT, height: 30 },
    { y: DIVIDER_AT + 30, height: unreadHeight },
  ];
  const height = DIVIDER_AT + 30 + unreadHeight;
  const state = BLANK_THREAD;
  const thread = { state, newGaze: () => ({ restOn() {} }), async load() {} };
  const { result } = await renderHook(() =>
    useReadingPosition({ thread, state, rows, isAttended: true, buttonsHeight: 0 }),
  );
  const scrollToEnd = jest.fn();
  result.current.list.current = {
    getLayout: (index) => layouts[index],
    getFirstItemOffset: () => 0,
    getWindowSize: () => ({ height: SCREEN }),
    getChildContainerDimensions: () => ({ height }),
    getNativeScrollRef: () => ({ scrollToEnd }),
  };
  const tell = (event, detail) => act(() => result.current.listProps[event](detail));
  await tell("onLoad");
  return {
    end: height - SCREEN,
    settle: () => act(() => jest.advanceTimersByTime(1000)),
    scrollTo: (y) =>
      tell("onScroll", {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height },
          layoutMeasurement: { height: SCREEN },
        },
      }),
    async followsNews() {
      scrollToEnd.mockClear();
      await tell("onContentSizeChange");
      return scrollToEnd.mock.calls.length > 0;
    },
  };
}

test("an end that the list only touches on its way to the first unread does not hold it", async () => {
  const list = await landOnDivider(3000);
  await list.scrollTo(list.end);
  expect(await list.followsNews()).toBe(false);

  await list.scrollTo(DIVIDER_AT);
  await list.settle();
  expect(await list.followsNews()).toBe(false);
  await list.scrollTo(list.end);
  expect(await list.followsNews()).toBe(true);
});

test("a reader who flings to the end at once is followed as soon as the list is still", async () => {
  const list = await landOnDivider(3000);
  await list.scrollTo(list.end);
  await list.settle();
  expect(await list.followsNews()).toBe(true);
});

test("a list whose unread messages fit the screen follows news at once", async () => {
  const list = await landOnDivider(70);
  await list.scrollTo(list.end);
  expect(await list.followsNews()).toBe(true);
});
