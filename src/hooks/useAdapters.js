import useServices from "./useServices";

export default function useAdapters() {
  return useServices().adapters;
}
