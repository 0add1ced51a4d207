import { fireEvent, within } from "@testing-library/react-native";

export default function createPermissionPromptPage(phone) {
  async function answerStep(stepName, buttonTestID) {
    const prompt = await phone.screen.findByTestId(
      `permission-prompt-${stepName}`,
    );
    fireEvent.press(within(prompt).getByTestId(buttonTestID));
  }

  return {
    acceptStep: (stepName) => answerStep(stepName, "permission-accept"),
    declineStep: (stepName) => answerStep(stepName, "permission-decline"),
  };
}
