import { createContext, use } from "react";

export const ServicesContext = createContext(null);

export default function useServices() {
  return use(ServicesContext);
}
