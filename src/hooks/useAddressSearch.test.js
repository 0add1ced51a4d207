import { act, renderHook } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import i18n from "~/i18n";
import NetworkError from "~/network/NetworkError";

import useAddressSearch from "./useAddressSearch";
import useIsOffline from "./useIsOffline";
import useUserScope from "./useUserScope";

jest.mock("./useIsOffline", () => jest.fn());
jest.mock("./useUserScope", () => jest.fn());

const RESULT = { lat: 42.36, lng: -71.1, label: "1 Main St" };
const wrapper = ({ children }) => (
  <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
);
const finishDebounce = () => act(() => jest.runOnlyPendingTimersAsync());

function renderSearch(text, { isOffline = false } = {}) {
  const requests = [];
  const callFunction = (name, { query }) =>
    new Promise((resolve, reject) => requests.push({ query, resolve, reject }));
  useUserScope.mockReturnValue({ network: { callFunction } });
  useIsOffline.mockReturnValue(isOffline);
  return {
    requests,
    ...renderHook(useAddressSearch, { initialProps: text, wrapper }),
  };
}

describe("useAddressSearch", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("sends only the text at which typing paused", async () => {
    const { requests, rerender } = renderSearch("1 Ma");
    rerender("1 Main ");
    await finishDebounce();
    expect(requests.map(({ query }) => query)).toEqual(["1 Main"]);
  });

  test("sends nothing for fewer than 3 characters", async () => {
    const { requests } = renderSearch("1 ");
    await finishDebounce();
    expect(requests).toEqual([]);
  });

  test("drops the response to an earlier query", async () => {
    const { requests, rerender, result } = renderSearch("Broadway");
    await finishDebounce();
    rerender("1 Main");
    await finishDebounce();
    await act(async () => requests[1].resolve({ results: [RESULT] }));
    await act(async () => requests[0].resolve({ results: [] }));
    expect(result.current.results).toEqual([RESULT]);
  });

  test("says that it needs a connection when offline", () => {
    const { result } = renderSearch("1 Main", { isOffline: true });
    expect(result.current.message).toBe("Address search needs a connection.");
  });

  test("repeats a failed request on retrySearch", async () => {
    const { requests, result } = renderSearch("1 Main");
    await finishDebounce();
    await act(async () =>
      requests[0].reject(new NetworkError("serverError", "status 500")),
    );
    expect(result.current.phase).toBe("failed");

    act(() => result.current.retrySearch());
    await finishDebounce();
    expect(requests).toHaveLength(2);
  });
});
