/** Several new tasks, or one that the employee can no longer open. */
export default {
  getRoute: () => ({ name: "Tasks" }),
};
