export { BAR_HEIGHT, getLanesHeight, getLaneY, layoutBars } from "./bars";
export {
  convertTimeToX,
  convertXToTime,
  createScale,
  getHourTicks,
  getInitialScrollX,
} from "./scale";
