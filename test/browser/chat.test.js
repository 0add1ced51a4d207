import { addMessage } from "../support/chatHelpers";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";
import setUpBrowser from "./support/setUpBrowser";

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

test("two windows hold a conversation with an attachment and an offline spell", async () => {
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

test("opens at the newest message and loads older ones without moving the rest", async () => {
  const company = await seedCompany();
  const { employee } = company;
  await Promise.all(
    Array.from({ length: 36 }, (_, index) =>
      addMessage(company, {
        sender: employee,
        text: `Message ${index}`,
        receivedAt: new Date(Date.UTC(2027, 0, 4, 15, index)),
      }),
    ),
  );
  const { page, thread } = await openThread(employee, employee.id);
  const getMessage = (index) =>
    thread.getByText(`Message ${index}`, { exact: true });
  await getMessage(35).waitFor();
  await page.evaluate(() => {
    const { network } = globalThis.crewline.services.getUserScope();
    const { fetchDocuments } = network;
    const release = new Promise((resolve) => {
      globalThis.releasePage = resolve;
    });
    network.fetchDocuments = (query) =>
      release.then(() => fetchDocuments(query));
  });

  // The list measures its rows as they come into view, so its end moves.
  await waitUntil(
    async () => {
      await thread.getByTestId("message-list").evaluate((list) => {
        for (const node of [list, ...list.querySelectorAll("div")]) {
          if (getComputedStyle(node).overflowY === "auto") {
            node.scrollTop = node.scrollHeight;
          }
        }
      });
      return getMessage(6).isVisible();
    },
    { timeoutMs: 20_000 },
  );
  await page.waitForTimeout(500);
  const expectedY = (await getMessage(8).boundingBox()).y;
  await page.evaluate(() => globalThis.releasePage());
  await getMessage(5).waitFor();

  expect((await getMessage(8).boundingBox()).y).toBeCloseTo(expectedY, 0);
});
