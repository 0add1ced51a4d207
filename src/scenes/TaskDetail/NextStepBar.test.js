import { screen } from "@testing-library/react-native";

import { buildTask } from "../../../test/support/builders/taskBuilders";
import renderWithTheme from "../../../test/support/renderWithTheme";
import NextStepBar from "./NextStepBar";

const buildBar = (fields, formResponse) => (
  <NextStepBar
    task={buildTask(fields)}
    formResponse={formResponse}
    actions={{}}
  />
);

test.each([
  ["Accept task", { status: "new" }, null],
  ["Already on site", { status: "accepted" }, null],
  ["Scan tag to start", { status: "en_route", nfcTagId: "tag" }, null],
  [
    "Start work",
    { status: "en_route", nfcTagId: "tag", nfcWaivedBy: "dana" },
    null,
  ],
  [
    "Fill in the form to finish",
    { status: "in_progress", formTemplateId: "form" },
    null,
  ],
  [
    "Mark as done",
    { status: "in_progress", formTemplateId: "form" },
    { submitted: true },
  ],
])("offers '%s' for %j", (label, fields, formResponse) => {
  renderWithTheme(buildBar(fields, formResponse));

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test("disables the next step right after a status change", () => {
  renderWithTheme(buildBar({ status: "new" }));

  screen.rerender(buildBar({ status: "accepted" }));

  expect(screen.getByTestId("next-step")).toBeDisabled();
});
