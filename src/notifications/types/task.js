export default {
  getRoute: ({ taskId }) => ({ name: "TaskDetail", params: { taskId } }),
};
