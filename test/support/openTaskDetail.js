import openApp from "./openApp";
import createTaskDetailPage from "./pages/createTaskDetailPage";
import createTasksPage from "./pages/createTasksPage";

/** Signs `employee` in and opens one of today's tasks. Resolves to `{ phone, detail }`. */
export default async function openTaskDetail(employee, task, deviceOptions) {
  const phone = await openApp(employee, deviceOptions);
  await createTasksPage(phone).openTask(task);
  return { phone, detail: createTaskDetailPage(phone) };
}
