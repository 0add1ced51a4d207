export default function getStopName({ number, task }, t) {
  const name = t("tracks.map.stopName", { number });
  return task ? `${name}: ${task.title}` : name;
}
