import { NOW_MS } from "./builders/dispatchBuilders";
import openApp from "./openApp";
import createBoardPage from "./pages/createBoardPage";
import createTaskDetailPage from "./pages/createTaskDetailPage";
import createTaskEditorPage from "./pages/createTaskEditorPage";

/** Signs `dispatcher` in at NOW_MS. Resolves to the phone and its pages once the Team tab has loaded. */
export default async function openBoard(dispatcher) {
  const phone = await openApp(dispatcher, { now: NOW_MS });
  await phone.screen.findByTestId("total-done");
  return {
    phone,
    board: createBoardPage(phone),
    editor: createTaskEditorPage(phone),
    detail: createTaskDetailPage(phone),
  };
}
