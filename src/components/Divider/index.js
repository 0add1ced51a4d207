export { Divider as default } from "react-native-paper";
