import { render, within } from "@testing-library/react-native";
import { View } from "react-native";

// Testing Library fires events only in the tree that was rendered last, so all
// phones of a test share one tree, each under a view of its own.
const elementsByPhoneId = new Map();
let tree;

function renderTree() {
  const root = (
    <View>
      {[...elementsByPhoneId].map(([phoneId, element]) => (
        <View key={phoneId} testID={phoneId}>
          {element}
        </View>
      ))}
    </View>
  );
  if (tree) tree.rerender(root);
  else tree = render(root);
}

/** Renders `element` beside the other phones and returns queries limited to it. */
export function mountPhone(phoneId, element) {
  elementsByPhoneId.set(phoneId, element);
  renderTree();
  return within(tree.getByTestId(phoneId));
}

export function unmountPhone(phoneId) {
  if (elementsByPhoneId.delete(phoneId)) renderTree();
}

export function unmountTree() {
  elementsByPhoneId.clear();
  tree?.unmount();
  tree = undefined;
}
