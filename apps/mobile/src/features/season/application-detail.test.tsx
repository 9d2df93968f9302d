import { markApplicationSeen } from "@overseas/domain/applications/endpoints";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { sampleApplication } from "@/features/applications/testing/sample-application";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { ApplicationDetail } from "./application-detail";

afterEach(() => focusManager.setFocused(undefined));

test("news counts as seen only once the app is in the foreground", async () => {
  const application = sampleApplication(["submitted"]);
  const marks = [];
  focusManager.setFocused(false);
  await renderSignedIn(
    <ApplicationDetail application={application} all={[]} onRefresh={jest.fn()} />,
    {
      answer(endpoint, { body }) {
        if (endpoint !== markApplicationSeen) return undefined;
        marks.push(body.seq);
        return application;
      },
    },
  );
  expect(await screen.findByText("New")).toBeOnTheScreen();
  expect(marks).toEqual([]);
  await act(() => focusManager.setFocused(true));
  await waitFor(() => expect(marks).toEqual([2]));
});
