import { renderHook } from "@testing-library/react-native";

import useSessionKey from "./useSessionKey";

test.each([
  ["stays when a scope opens", null, {}, false],
  ["changes when a scope ends", {}, null, true],
  ["changes when a scope is replaced", {}, {}, true],
])("the key %s", (_title, initialProps, nextScope, expectedHasChanged) => {
  const { result, rerender } = renderHook(useSessionKey, { initialProps });
  const initialKey = result.current;

  rerender(nextScope);

  expect(result.current !== initialKey).toBe(expectedHasChanged);
});
