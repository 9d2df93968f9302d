import { localFailure } from "@overseas/client/api-error";
import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { saveQualification } from "@overseas/domain/eligibility/endpoints";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { QualificationsScreen } from "./qualifications-screen";
import { SAMPLE_FACTS, sampleEligibility } from "./testing/sample-eligibility";

/** `checkFails` loses the connection once a save has gone through. */
async function open({ saved = SAMPLE_FACTS, checkFails = false } = {}) {
  const saves = [];
  const answer = (endpoint, { body }) => {
    if (endpoint === listDestinations) return undefined;
    if (endpoint === saveQualification)
      return saves.push(body) && sampleEligibility(body).qualification;
    if (checkFails && saves.length > 0) throw localFailure("no_connection");
    return sampleEligibility(saves.at(-1) ?? saved);
  };
  const { account } = await renderSignedIn(<QualificationsScreen />, { answer });
  const showResult = jest.spyOn(router, "dismissTo").mockReset();
  showResult.mockImplementation(() => {});
  return {
    saves,
    showResult,
    cached: () => account.queryClient.getQueryData(["eligibility", account.id]),
  };
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (text) => fireEvent.press(await screen.findByText(text));

test("a low grade is saved only once it is said not to be a CGPA", async () => {
  const { saves, showResult, cached } = await open();
  await type("Grade percentage", "8,2");
  await press("Save and check eligibility");
  expect(await screen.findByText("Is this a CGPA?")).toBeOnTheScreen();
  expect(saves).toEqual([]);

  await press("No, it is a percentage");
  await press("Save and check eligibility");
  await waitFor(() =>
    expect(showResult).toHaveBeenCalledWith({ pathname: "/eligibility", params: {} }),
  );
  expect(saves).toEqual([{ ...SAMPLE_FACTS, grade_pct: 8.2 }]);
  expect(cached().items[0].outcome).toBe("not_eligible");
});

test("a gap that disagrees with the year is asked about", async () => {
  const passing_year = new Date().getFullYear() - 15;
  const { saves } = await open({ saved: { ...SAMPLE_FACTS, passing_year, gap_years: 0 } });
  await press("Save and check eligibility");
  await press("Make it 14 years");
  expect(saves).toEqual([]);
  await press("Save and check eligibility");
  await waitFor(() => expect(saves).toMatchObject([{ gap_years: 14 }]));
});

test("the earlier results are dropped if the new ones cannot be loaded", async () => {
  const { showResult, cached } = await open({ checkFails: true });
  await type("Grade percentage", "50");
  await press("Save and check eligibility");
  await waitFor(() => expect(showResult).toHaveBeenCalled());
  expect(cached()).toBeUndefined();
});
