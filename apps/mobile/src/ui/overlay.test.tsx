import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { useProfile } from "@/session/use-profile";
import { useIsCovered } from "./overlay";
import { Sheet } from "./sheet";
import { Text } from "./text";

function Probe({ name }) {
  const state = useIsCovered() ? "covered" : "in view";
  return <Text>{`${useProfile().full_name}'s ${name} is ${state}`}</Text>;
}

function Page() {
  const [open, setOpen] = useState(true);
  return (
    <>
      <Probe name="page" />
      <Sheet dirty open={open} title="Note" onClose={() => setOpen(false)}>
        <Probe name="sheet" />
      </Sheet>
    </>
  );
}

const states = () =>
  screen
    .getAllByText(/Asha/, { includeHiddenElements: true })
    .map(({ props }) => props.children.slice(13));

test("a question over a sheet uses no modal, takes Back first, and closes together with it", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const pressBack = () => act(() => listen.mock.lastCall[1]());
  await renderSignedIn(<Page />);
  expect(states()).toEqual(["page is covered", "sheet is in view"]);

  await fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(states()).toEqual(["page is covered", "sheet is covered"]);
  expect(screen.queryByText(/Asha/)).toBeNull();
  expect(screen.container.queryAll(({ type }) => /Modal/.test(type))).toEqual([]);
  await pressBack();
  expect(states()).toEqual(["page is covered", "sheet is in view"]);

  await fireEvent.press(screen.getByRole("button", { name: "Close" }));
  await fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  expect(states()).toEqual(["page is in view"]);
});
