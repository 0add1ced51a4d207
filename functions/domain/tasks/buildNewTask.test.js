import buildNewTask from "./buildNewTask.js";

function buildFromFields(fields) {
  return buildNewTask({
    fields,
    companyId: "north",
    createdBy: "dana",
    updatedAt: 1000,
  });
}

test("trims text and stores blank or absent text as null", () => {
  expect(
    buildFromFields({ title: " Inspect flue ", description: " " }),
  ).toMatchObject({
    title: "Inspect flue",
    description: null,
    contactName: null,
  });
});

test("ignores fields that a dispatcher cannot edit", () => {
  const task = buildFromFields({
    id: "task",
    status: "done",
    companyId: "south",
  });

  expect(task).toMatchObject({ status: "new", companyId: "north" });
  expect(task).not.toHaveProperty("id");
});
