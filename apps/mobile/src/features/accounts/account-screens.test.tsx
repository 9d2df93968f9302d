import { ApiError } from "@overseas/client/api-error";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { publicApi } from "@/session/server";
import * as session from "@/session/session";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { ProfileScreen } from "./profile-screen";
import { SignInScreen } from "./sign-in-screen";

jest.mock("@/session/session", () => ({
  signIn: jest.fn((request) => request({ refresh_cookie: false })),
  signOut: jest.fn(),
  countUnsent: jest.fn(() => 0),
  otherAccounts: async () => [],
}));

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

test("sign-in sends a tidied e-mail once, and a refusal keeps what was typed", async () => {
  const answer = Promise.withResolvers();
  const call = jest.spyOn(publicApi, "call").mockReturnValue(answer.promise);
  await renderSignedIn(<SignInScreen />);
  expect(screen.queryByText("Try the demo as")).toBeNull();
  await fireEvent.changeText(screen.getByLabelText("E-mail"), " Asha@Example.com ");
  await fireEvent.changeText(screen.getByLabelText("Password"), "not the one");
  await fireEvent(screen.getByLabelText("Password"), "submitEditing");
  await fireEvent(screen.getByLabelText("Password"), "submitEditing");
  answer.reject(new ApiError(401, { code: "wrong_credentials", message: "They do not match" }));

  await screen.findByText("They do not match");
  expect(call.mock.calls.map(([, { body }]) => body)).toEqual([
    { email: "asha@example.com", password: "not the one", refresh_cookie: false },
  ]);
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("not the one");
});

test("signing out asks first only when something is unsent", async () => {
  await renderSignedIn(<ProfileScreen />);
  session.countUnsent.mockReturnValueOnce(2);
  await press("Sign out");
  expect(screen.getByText(/2 messages or uploads have not been sent/)).toBeOnTheScreen();
  await press("Stay signed in");
  expect(session.signOut).not.toHaveBeenCalled();
  await press("Sign out");
  expect(session.signOut).toHaveBeenCalled();
});

test("a switch mutes its own kind and keeps the others", async () => {
  const answer = jest.fn(() => STUDENT);
  await renderSignedIn(<ProfileScreen />, { profile: { muted_pushes: ["visit"] }, answer });
  await fireEvent(screen.getByLabelText("New messages"), "valueChange", false);
  await waitFor(() =>
    expect(answer.mock.calls[0][1].body).toEqual({ muted_pushes: ["visit", "message"] }),
  );
});

test("an account with no e-mail changes its number by proving the new one", async () => {
  await renderSignedIn(<ProfileScreen />, { profile: { email: null, phone_verified: true } });
  expect(screen.queryByText("Change password")).toBeNull();
  await press(/^Phone/);
  expect(screen.getByRole("button", { name: "Text me a code" })).toBeOnTheScreen();
});
