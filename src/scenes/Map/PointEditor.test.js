import DomainError from "@crewline/functions/domain/DomainError";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ServicesContext } from "~/hooks/useServices";
import { UserScopeContext } from "~/hooks/useUserScope";
import createMarkedPointsStore from "~/stores/markedPoints";

import createFakeAdapters from "../../../dev/fakes/createFakeAdapters";
import renderWithTheme from "../../../test/support/renderWithTheme";
import PointEditor from "./PointEditor";

const NEW_POINT = { lat: 42.36, lng: -71.1, label: "", note: "" };

async function renderEditor({ label, note = "" }) {
  const adapters = createFakeAdapters();
  const enqueueWrite = jest.fn();
  const onClose = jest.fn();
  const markedPoints = createMarkedPointsStore({
    adapters,
    queue: { enqueueWrite },
    getUser: () => ({ id: "maya", companyId: "northside" }),
  });
  renderWithTheme(
    <ServicesContext value={{ adapters }}>
      <UserScopeContext value={{ stores: { markedPoints } }}>
        <PointEditor point={NEW_POINT} onSaved={jest.fn()} onClose={onClose} />
      </UserScopeContext>
    </ServicesContext>,
  );
  fireEvent.changeText(await screen.findByTestId("point-label"), label);
  fireEvent.changeText(screen.getByTestId("point-note"), note);
  return { enqueueWrite, onClose };
}

describe("PointEditor", () => {
  test("queues the trimmed text as revision 1", async () => {
    const { enqueueWrite, onClose } = await renderEditor({
      label: " Side gate ",
    });
    fireEvent.press(screen.getByText("Save"));
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(enqueueWrite.mock.calls).toMatchObject([
      ["saveMarkedPoint", { point: { label: "Side gate", revision: 1 } }],
    ]);
  });

  test.each([
    ["a blank label", { label: "  " }, /^Enter a label/],
    ["a label of 201 characters", { label: "x".repeat(201) }, /^Enter a label/],
    [
      "a note of 2001 characters",
      { label: "Gate", note: "x".repeat(2001) },
      /^Shorten the note/,
    ],
  ])("rejects %s", async (_, text, expectedMessage) => {
    const { enqueueWrite } = await renderEditor(text);
    fireEvent.press(screen.getByText("Save"));
    await screen.findByText(expectedMessage);
    expect(enqueueWrite).not.toHaveBeenCalled();
  });

  test("stays open with the error when the write fails", async () => {
    const { enqueueWrite, onClose } = await renderEditor({ label: "Gate" });
    enqueueWrite.mockRejectedValue(
      new DomainError("storageFailed", "storage is full"),
    );
    fireEvent.press(screen.getByText("Save"));
    await screen.findByText(/storage is full/);
    expect(onClose).not.toHaveBeenCalled();
  });

  test("asks before discarding typed text", async () => {
    const { onClose } = await renderEditor({ label: "Gate" });
    fireEvent.press(screen.getByText("Cancel"));
    await screen.findByText("Discard your changes?");
    expect(onClose).not.toHaveBeenCalled();
  });
});
