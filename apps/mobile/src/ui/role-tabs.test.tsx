import IconHome from "@tabler/icons-react-native/IconHome";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Platform } from "react-native";
import { RoleTabs } from "./role-tabs";
import { Button } from "./button";
import { Screen } from "./screen";
import { TabStack } from "./tab-stack";
import { UiProvider } from "./ui-provider";

const tabs = [
  { name: "(home)", label: "Home", icon: IconHome, symbol: "house" },
  { name: "(more)", label: "More", icon: IconHome, symbol: "ellipsis", count: 2 },
];

test("a detail screen opens inside the tab, under a bar that shows counts", async () => {
  await renderRouter(
    {
      _layout: () => (
        <UiProvider>
          <RoleTabs tabs={tabs} />
        </UiProvider>
      ),
      "(home,more)/_layout": TabStack,
      "(home)/home": () => <Button label="Open" href="/visits" />,
      "(more)/more": () => null,
      "(home,more)/visits": () => <Screen title="Visits" back="/more" />,
    },
    { initialUrl: "/home" },
  );
  await fireEvent.press(screen.getByRole("link", { name: "Open" }));
  expect(await screen.findByRole("heading", { name: "Visits" })).toBeOnTheScreen();

  const counted =
    Platform.OS === "ios"
      ? screen.container.queryAll(({ props }) => props.title === "More" && props.badgeValue === "2")
      : screen.getAllByRole("tab", { name: "More, 2 new" });
  expect(counted).toHaveLength(1);

  await fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await screen.findByRole("link", { name: "Open" })).toBeOnTheScreen();
});
