import { ApiError, localFailure } from "@overseas/client/api-error";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { renderScreen } from "@/testing/render-screen";
import { Button } from "./button";
import { Carousel } from "./carousel";
import { FormDateField, FormError, FormNumberField, FormSelectField } from "./form-fields";
import { dial } from "./open-link";
import { QueryView } from "./query-view";
import { Screen } from "./screen";
import { Sheet } from "./sheet";
import { submitForm } from "./submit-form";
import { Text } from "./text";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
afterEach(() => act(() => onlineManager.setOnline(true)));

test("a button ignores a second press until the first has settled", async () => {
  const { promise, resolve } = Promise.withResolvers();
  const save = jest.fn(() => promise);
  await renderScreen(<Button label="Save" onPress={save} />);
  await press("Save");
  await press("Save");
  expect(save).toHaveBeenCalledTimes(1);

  await act(resolve);
  await press("Save");
  expect(save).toHaveBeenCalledTimes(2);
});

test("loaded data outlives a failed refetch, under the Offline banner", async () => {
  const failed = { error: localFailure("timeout"), refetch: jest.fn() };
  await renderScreen(
    <Screen title="Branches">
      <QueryView query={{ ...failed, data: "Pune" }}>{(name) => <Text>{name}</Text>}</QueryView>
      <QueryView query={{ ...failed, data: undefined }}>{() => null}</QueryView>
    </Screen>,
  );
  expect(screen.getByText(/took too long/)).toBeVisible();
  await press("Retry");
  expect(failed.refetch).toHaveBeenCalledTimes(1);

  await act(() => onlineManager.setOnline(false));
  for (const text of [/^Offline/, "Pune", "Not loaded yet"])
    expect(screen.getByText(text)).toBeVisible();
});

test("a sheet with typed text asks before closing", async () => {
  const close = jest.fn();
  await renderScreen(<Sheet dirty title="Note" onClose={close} />);
  await press("Close");
  await press("Keep editing");
  expect(close).not.toHaveBeenCalled();
  await press("Close");
  await press("Discard");
  expect(close).toHaveBeenCalledTimes(1);
});

test("a call is tried without asking first, and offered to copy if it fails", async () => {
  await renderScreen(<Button label="Call" onPress={() => dial("1800 000-0000")} />);
  openURL.mockRejectedValueOnce(new Error("No activity found"));
  await press("Call");
  expect(openURL).toHaveBeenCalledWith("tel:18000000000");
  expect(await screen.findByText("1800 000-0000")).toBeVisible();
  await press("Copy");
  expect(setStringAsync).toHaveBeenCalledWith("1800 000-0000");
});

test("the carousel draws its first card", async () => {
  const names = ["Australia", "UK", "USA"];
  await renderScreen(
    <Carousel
      label="Places"
      data={names}
      keyOf={String}
      renderItem={(name) => <Text>{name}</Text>}
    />,
  );
  expect(await screen.findByText("Australia")).toBeOnTheScreen();
});

describe("a form", () => {
  function Form({ save }) {
    const form = useForm();
    const { control } = form;
    return (
      <>
        <FormNumberField control={control} name="grade" label="Grade" />
        <FormSelectField
          control={control}
          name="exam"
          label="Exam"
          options={[{ value: "pte", label: "PTE" }]}
        />
        <FormDateField control={control} name="day" label="Day" />
        <FormDateField control={control} name="time" mode="time" label="Time" />
        <FormDateField control={control} name="year" mode="year" label="Year" />
        <FormError control={control} />
        <Button label="Save" onPress={() => submitForm(form, save)} />
      </>
    );
  }

  test.each([
    ["72.", 72],
    [" 6,5", 6.5],
    ["1,000", Number.NaN],
    ["0x10", Number.NaN],
    ["", null],
  ])("keeps %j as typed and reads it as %d", async (typed, grade) => {
    const save = jest.fn();
    await renderScreen(<Form save={save} />);
    await fireEvent.changeText(screen.getByLabelText("Grade"), typed);
    await press("Save");
    expect(screen.getByLabelText("Grade")).toHaveDisplayValue(typed);
    expect(save.mock.lastCall[0].grade).toBe(grade);
  });

  test("takes choices and dates from the platform's pickers", async () => {
    const save = jest.fn();
    await renderScreen(<Form save={save} />);
    if (Platform.OS === "ios") await press("Exam: Choose");
    await fireEvent(screen.getByTestId("select"), "valueChange", "pte");
    if (Platform.OS === "ios") await press("Done");
    for (const name of [/^Day/, /^Time/, /^Year/]) {
      await press(name);
      await fireEvent(
        screen.getByTestId("date-picker"),
        "valueChange",
        {},
        new Date(2027, 8, 30, 23, 45),
      );
      if (Platform.OS === "ios") await press(name);
    }
    await press("Save");
    expect(save.mock.lastCall[0]).toMatchObject({
      exam: "pte",
      day: "2027-09-30",
      time: "23:45",
      year: 2027,
    });
  });

  test("shows each refusal, also one for a field that it lacks, and can be sent again", async () => {
    const fields = { grade: "At most 100", slots: "Slots must not overlap" };
    const save = jest
      .fn()
      .mockRejectedValueOnce(new ApiError(400, { code: "invalid", message: "", fields }));
    await renderScreen(<Form save={save} />);
    await press("Save");
    expect(screen.getByLabelText("Grade")).toHaveProp("accessibilityHint", "At most 100");
    expect(screen.getByText("Slots must not overlap")).toBeVisible();

    await press("Save");
    expect(save).toHaveBeenCalledTimes(2);
    expect(screen.queryByText("Slots must not overlap")).toBeNull();
  });
});
