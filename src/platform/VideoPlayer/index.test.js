import { render } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";

import VideoPlayer from ".";

jest.mock("expo-video", () => ({
  useVideoPlayer: jest.fn(),
  VideoView: "VideoView",
}));

test.each([
  [true, 1],
  [undefined, 0],
])(
  "starts playback only if shouldAutoplay is set (%s)",
  (shouldAutoplay, expectedCallCount) => {
    const player = { play: jest.fn() };
    useVideoPlayer.mockImplementation((uri, setUpPlayer) =>
      setUpPlayer(player),
    );
    render(<VideoPlayer uri="file:///a.mp4" shouldAutoplay={shouldAutoplay} />);
    expect(player.play).toHaveBeenCalledTimes(expectedCallCount);
  },
);
