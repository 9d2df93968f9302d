import { localFailure } from "@overseas/client/api-error";
import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { assess } from "@overseas/domain/eligibility/assess";
import { saveQualification, tryEligibility } from "@overseas/domain/eligibility/endpoints";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { EligibilityScreen } from "./eligibility-screen";
import { QualificationsScreen } from "./qualifications-screen";

const SAVED = {
  education_level: "bachelors",
  grade_pct: 72,
  passing_year: 2025,
  english_test: "IELTS",
  english_score: 6,
  aptitude_test: "none",
  aptitude_score: null,
  gap_years: 1,
  target_level: "PG",
};
const MINIMUM = { min_grade_pct: 60, min_ielts: 6.5 };
const THRESHOLDS = { UG: MINIMUM, PG: MINIMUM, diploma: MINIMUM };

const judge = (facts) => ({
  qualification: facts,
  items: DESTINATIONS.map((destination) => assess(facts, destination, THRESHOLDS)),
});

/** `checkFails` loses the connection once a save has gone through. */
async function open(element, { checkFails = false } = {}) {
  const saves = [];
  const answer = (endpoint, { body }) => {
    if (endpoint === tryEligibility) return judge(body);
    if (endpoint === saveQualification) return saves.push(body) && body;
    if (checkFails && saves.length > 0) throw localFailure("no_connection");
    return judge(saves.at(-1) ?? SAVED);
  };
  const { account } = await renderSignedIn(element, { answer });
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

test("a shortfall shows its reason and remedy, and a trial saves nothing", async () => {
  const { saves } = await open(<EligibilityScreen />);
  expect(await screen.findByText("8 borderline")).toBeOnTheScreen();
  expect(screen.getAllByText("IELTS below 6.5: you have 6.0")).toHaveLength(8);
  expect(screen.getAllByText("With IELTS 6.5 you would be eligible.")).toHaveLength(8);

  await press("Try other scores");
  await type("IELTS score", "6,5");
  expect(await screen.findByText("8 eligible")).toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText("Back to my scores"));
  expect(await screen.findByText("8 borderline")).toBeOnTheScreen();
  expect(saves).toEqual([]);
});

describe("the form", () => {
  test("saves a low grade only once it is said not to be a CGPA", async () => {
    const { saves, showResult, cached } = await open(<QualificationsScreen />);
    await type("Grade percentage", "8,2");
    await press("Save and check eligibility");
    expect(await screen.findByText("Is this a CGPA?")).toBeOnTheScreen();
    expect(saves).toEqual([]);

    await press("No, it is a percentage");
    await press("Save and check eligibility");
    await waitFor(() => expect(showResult).toHaveBeenCalledWith("/eligibility"));
    expect(saves).toEqual([{ ...SAVED, grade_pct: 8.2 }]);
    expect(cached().items[0].outcome).toBe("not_eligible");
  });

  test("drops the earlier results if the new ones cannot be loaded", async () => {
    const { showResult, cached } = await open(<QualificationsScreen />, { checkFails: true });
    await type("Grade percentage", "50");
    await press("Save and check eligibility");
    await waitFor(() => expect(showResult).toHaveBeenCalled());
    expect(cached()).toBeUndefined();
  });
});
