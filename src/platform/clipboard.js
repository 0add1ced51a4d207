import { setStringAsync } from "expo-clipboard";

export default {
  async copyText(text) {
    await setStringAsync(text);
  },
};
