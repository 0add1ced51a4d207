import Pill from "~/components/Pill";
import { getWorkKindAppearance } from "~/components/statusAppearance";

export default function WorkStatusPill({ kind, ...pillProps }) {
  return <Pill {...getWorkKindAppearance(kind)} {...pillProps} />;
}
