export default {
  text: "text",
  number: "numeric",
  bool: "toggle-switch-outline",
  choice: "format-list-bulleted",
  photo: "camera-outline",
  audio: "microphone-outline",
  video: "video-outline",
  nfc: "nfc",
};
