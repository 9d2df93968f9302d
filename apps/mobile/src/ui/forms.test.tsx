import { ApiError, localFailure } from "@overseas/client/api-error";
import { endpoint } from "@overseas/domain/contract/endpoint";
import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { AccessibilityInfo, Platform } from "react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { FormTextField } from "./form-fields";
import { FormSheet } from "./form-sheet";
import { useEdit } from "./use-edit";

const OPENING = { course: "Geology", intake: "Sep 2027" };
const editThing = endpoint({ method: "patch", path: "/thing", summary: "", access: "signed_in" });
const clash = (detail) => new ApiError(409, { code: "edit_clash", message: "Changed", detail });

const save = () => fireEvent.press(screen.getByRole("button", { name: "Save" }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openForm(findOutcome) {
  const [send, onClose] = [jest.fn(), jest.fn()];
  function Form() {
    const form = useForm({ defaultValues: OPENING });
    const { mutateAsync } = useEndpointMutation(editThing, { findOutcome });
    const edit = useEdit(OPENING);
    const onSave = (values) => edit(values, (body) => mutateAsync({ body }));
    return (
      <FormSheet title="Edit" form={form} onSave={onSave} onClose={onClose}>
        <FormTextField control={form.control} name="course" label="Course" />
        <FormTextField control={form.control} name="intake" label="Intake" />
      </FormSheet>
    );
  }
  await renderSignedIn(<Form />, { answer: (_endpoint, { body }) => send(body) });
  await type("Course", "Glaciology");
  return { send, onClose };
}

test("an edit carries only what changed, and a clash shows both values until it is saved again", async () => {
  const { send, onClose } = await openForm();
  send.mockRejectedValueOnce(clash({ course: "Botany" }));
  await save();
  expect(send).toHaveBeenLastCalledWith({ course: "Glaciology", was: { course: "Geology" } });
  expect(await screen.findByText(/just changed to “Botany”/)).toBeVisible();
  expect(screen.getByLabelText("Course")).toHaveDisplayValue("Glaciology");
  expect(onClose).not.toHaveBeenCalled();

  await save();
  expect(send).toHaveBeenLastCalledWith({ course: "Glaciology", was: { course: "Botany" } });
  expect(onClose).toHaveBeenCalled();
});

test("a field that already holds what was typed is no clash", async () => {
  const { send, onClose } = await openForm();
  await type("Intake", "Jan 2028");
  send.mockRejectedValueOnce(clash({ course: "Glaciology" }));
  await save();
  expect(send).toHaveBeenLastCalledWith({ intake: "Jan 2028", was: { intake: "Sep 2027" } });
  expect(onClose).toHaveBeenCalled();
});

test("a lost reply is not called a failure, is spoken on iOS, and clears with the next change", async () => {
  const speak = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions").mockClear();
  const { send } = await openForm();
  send.mockRejectedValueOnce(localFailure("timeout"));
  await save();
  expect(await screen.findByText(/may have been saved/)).toBeVisible();
  expect(speak).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  await type("Intake", "Jan 2028");
  expect(screen.queryByText(/may have been saved/)).toBeNull();
});

test("a lost reply to a write that is found to have been made is a success", async () => {
  const { send, onClose } = await openForm(async () => ({}));
  send.mockRejectedValueOnce(localFailure("no_connection"));
  await save();
  expect(onClose).toHaveBeenCalled();
});
