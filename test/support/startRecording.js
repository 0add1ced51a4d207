import createPhone from "./createPhone";
import { seedCompany } from "./seedCompany";
import waitUntil from "./waitUntil";

function sortByIndex(parts) {
  return parts.sort((first, second) => first.index - second.index);
}

/**
 * Starts a recording on the phone, without UI, of a new company's employee.
 * `getStore` and `readServerTrack` keep working after `phone.restart()`.
 */
export default async function startRecording() {
  const company = await seedCompany();
  const phone = createPhone();
  await phone.signIn(company.employee);
  const getStore = () => phone.services.getUserScope().stores.tracks.getState();
  await getStore().startRecording();
  const { trackId } = getStore().recording;

  /** Waits for an empty queue. Resolves to the track with its `points` and `stops`. */
  async function readServerTrack() {
    const { queue } = await phone.waitForUserScope();
    await waitUntil(() => queue.getItems().length === 0);
    const chunks = await company.listDocuments(`tracks/${trackId}/points`);
    return {
      ...(await company.readDocument(`tracks/${trackId}`)),
      points: sortByIndex(chunks).flatMap(({ points }) => points),
      stops: sortByIndex(
        await company.listDocuments(`tracks/${trackId}/stops`),
      ),
    };
  }

  return {
    company,
    phone,
    trackId,
    getStore,
    readServerTrack,
    readServerUser: () => company.readDocument(`users/${company.employee.id}`),
  };
}
