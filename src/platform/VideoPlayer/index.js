import { useVideoPlayer, VideoView } from "expo-video";

export default function VideoPlayer({
  uri,
  shouldAutoplay = false,
  ...viewProps
}) {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    if (shouldAutoplay) {
      createdPlayer.play();
    }
  });
  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls
      {...viewProps}
    />
  );
}
