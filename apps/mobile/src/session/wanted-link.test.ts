import { Linking } from "react-native";
import { useSession } from "./session-store";
import { takeLanding, watchLinks } from "./wanted-link";

test.each([
  ["overseas://applications/7", "student", "/applications/7"],
  ["overseas:///messages?destination=uk", "student", "/messages?destination=uk"],
  ["exp://192.168.1.5:8081/--/visits", "student", "/visits"],
  ["exp://192.168.1.5:8081", "student", "/home"],
  ["https://apply.example.com/staff/events", "staff", "/staff/events"],
  ["https://apply.example.com/staff/events", "student", "/home"],
  ["https://apply.example.com/visits", "staff", "/staff/students"],
  ["https://apply.example.com/sign-up", "student", "/home"],
  ["https://apply.example.com//elsewhere.example", "student", "/elsewhere.example"],
])("%s, opened before a %s signs in, lands on %s", async (url, area, landing) => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  await watchLinks();
  useSession.setState({ status: "signed_out", hasExpired: false });
  expect(takeLanding("auth")).toBe("/sign-in");
  expect(takeLanding("unfinished")).toBe("/finish-sign-up");
  expect(takeLanding(area)).toBe(landing);
  expect(takeLanding("student")).toBe("/home");
});
