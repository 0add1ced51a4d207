import { createContext } from "react";

/** True while a confirmation dialog waits for the user's answer. */
export default createContext(false);
