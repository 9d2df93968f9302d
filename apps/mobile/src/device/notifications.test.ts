import { notifications } from "./notifications";

jest.mock("expo-notifications", () => {
  throw new Error("expo-notifications was removed from Expo Go");
});

test("a module that throws on import leaves every call harmless", async () => {
  notifications.onOpen(jest.fn())();
  await notifications.clear();
  expect(await notifications.requestAccess()).toBe("unavailable");
  expect(await notifications.show({ key: "1", title: "Hello", data: {} })).toBe(false);
});
