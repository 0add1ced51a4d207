import { shareAsync } from "expo-sharing";

export default {
  shareFile: (uri, { mimeType, dialogTitle } = {}) =>
    shareAsync(uri, { mimeType, dialogTitle }),
};
