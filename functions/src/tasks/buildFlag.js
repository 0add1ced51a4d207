export default function buildFlag({ kind, task, user, detail, at }) {
  return {
    companyId: task.companyId,
    kind,
    taskId: task.id,
    taskTitle: task.title,
    userId: user.id,
    userName: user.name,
    detail,
    at,
    reviewedBy: null,
    reviewedAt: null,
  };
}
