import { buildMessage } from "../support/builders/chatBuilders";
import { adminFirestore, seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";
import setUpBrowser from "./support/setUpBrowser";

// react-native-web reports the end of a scroll 100 ms after its last event.
const SCROLL_SETTLE_MS = 500;

const openPhone = setUpBrowser();

async function openThread(user, employeeId) {
  const phone = await openPhone({ user });
  await phone.navigate("Thread", { employeeId });
  const thread = phone.page.getByTestId("thread-screen");

  async function sendText(text) {
    await thread.getByTestId("message-input").fill(text);
    await thread.getByTestId("send-message").click();
  }
  return { ...phone, thread, sendText };
}

test("two windows hold a conversation with an attachment and an offline period", async () => {
  const company = await seedCompany();
  const maya = await openThread(company.employee, company.employee.id);
  const dana = await openThread(company.dispatcher, company.employee.id);

  await dana.sendText("Can you send a photo?");
  await maya.thread.getByText("Can you send a photo?").waitFor();

  await maya.setOnline(false);
  await maya.thread.getByTestId("attach-file").click();
  await maya.page.getByTestId("attach-takePhoto").click();
  await maya.thread.getByTestId("draft-files").waitFor();
  await maya.sendText("Here it is.");
  await maya.thread.getByLabel("Waiting to send").waitFor();
  await dana.sendText("No rush.");
  await dana.thread.getByLabel("Sent").first().waitFor();
  await maya.setOnline(true);

  await dana.thread.locator("img").waitFor();
  await maya.thread.getByLabel("Read", { exact: true }).waitFor();
  for (const { thread } of [maya, dana]) {
    const texts = await thread
      .getByTestId("bubble-text")
      .evaluateAll((nodes) =>
        nodes
          .sort(
            (left, right) =>
              left.getBoundingClientRect().y - right.getBoundingClientRect().y,
          )
          .map((node) => node.textContent),
      );
    expect(texts).toEqual(["Can you send a photo?", "No rush.", "Here it is."]);
  }
});

/** One batch, so that the triggers compute one summary and the listeners get one snapshot. */
async function addNumberedMessages({ id: companyId, employee }, messageCount) {
  const messages = adminFirestore.collection(`threads/${employee.id}/messages`);
  const batch = adminFirestore.batch();
  for (let index = 0; index < messageCount; index += 1) {
    batch.set(messages.doc(), {
      ...buildMessage({
        sender: employee,
        text: `Message ${index}`,
        receivedAt: new Date(Date.UTC(2027, 0, 4, 15, index)),
      }),
      companyId,
    });
  }
  await batch.commit();
}

/** Holds back each page of older messages until the returned function is called. */
async function delayOlderPages(page) {
  await page.evaluate(() => {
    const { network } = globalThis.crewline.services.getUserScope();
    const { fetchDocuments } = network;
    const release = new Promise((resolve) => {
      globalThis.releasePages = resolve;
    });
    network.fetchDocuments = (query) =>
      release.then(() => fetchDocuments(query));
  });
  return () => page.evaluate(() => globalThis.releasePages());
}

/** Resolves to the offset from before the scroll. */
function scrollToTop(thread) {
  return thread.getByTestId("message-list").evaluate((list) => {
    const scroller = Array.from(list.querySelectorAll("div"))
      .concat(list)
      .find((node) => getComputedStyle(node).overflowY === "auto");
    const { scrollTop } = scroller;
    scroller.scrollTop = 0;
    return scrollTop;
  });
}

test("opens at the newest message and loads older ones without moving the rest", async () => {
  const company = await seedCompany();
  const { employee } = company;
  // Signed in first, because each message's trigger slows the emulators.
  const phone = await openPhone({ user: employee });
  const releasePages = await delayOlderPages(phone.page);
  await addNumberedMessages(company, 33);
  await phone.navigate("Thread", { employeeId: employee.id });
  const thread = phone.page.getByTestId("thread-screen");
  const getMessage = (index) =>
    thread.getByText(`Message ${index}`, { exact: true });
  const getMessageY = async (index) =>
    (await getMessage(index).boundingBox()).y;
  const { y: composerY } = await thread
    .getByTestId("message-input")
    .boundingBox();
  await waitUntil(async () => (await getMessageY(32)) < composerY);

  // The list measures its rows as they come into view, which corrects its offset.
  await waitUntil(async () => {
    const offset = await scrollToTop(thread);
    await phone.page.waitForTimeout(SCROLL_SETTLE_MS);
    return offset === 0 && getMessage(4).isVisible();
  });
  const expectedY = await getMessageY(8);
  await releasePages();
  await getMessage(2).waitFor();

  expect(await getMessageY(8)).toBeCloseTo(expectedY, 0);
});
