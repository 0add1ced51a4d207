import useUserScope from "./useUserScope";

/** The actions of a user store. They keep their identity, and reading them subscribes to nothing. */
export default function useActions(name) {
  return useUserScope().stores[name].getInitialState();
}
