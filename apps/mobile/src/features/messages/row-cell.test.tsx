import { render, screen } from "@testing-library/react-native";
import { RowCell } from "./row-cell";

test("a size that is reported late goes to the row that the cell holds by then", async () => {
  const [gone, present] = [jest.fn(), jest.fn()];
  await render(<RowCell testID="cell" onLayout={gone} />);
  const report = screen.getByTestId("cell").props.onLayout;
  await screen.rerender(<RowCell testID="cell" onLayout={present} />);

  const event = { nativeEvent: { layout: { height: 70 } } };
  report(event);
  expect(gone).not.toHaveBeenCalled();
  expect(present).toHaveBeenCalledWith(event);
});
