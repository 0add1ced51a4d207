import { View } from "react-native";

export default function BrowserVideoPlayer({
  uri,
  shouldAutoplay = false,
  ...viewProps
}) {
  return (
    <View {...viewProps}>
      <video src={uri} autoPlay={shouldAutoplay} controls style={VIDEO_STYLE} />
    </View>
  );
}

const VIDEO_STYLE = { position: "absolute", width: "100%", height: "100%" };
