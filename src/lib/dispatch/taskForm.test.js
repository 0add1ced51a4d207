import {
  buildDayTask,
  buildWindow,
  NOW_MS,
} from "../../../test/support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../../test/support/builders/taskBuilders";
import resolveAddressMatch from "./resolveAddressMatch";
import {
  createDuplicateValues,
  findFormErrors,
  toFormValues,
  toTaskFields,
} from "./taskForm";

const VALUES = toFormValues(
  buildDayTask("task", { ...ADDRESS_FIELDS, ...buildWindow("10:00", "11:00") }),
);

test.each([
  [{}, {}],
  [{ title: " " }, { title: "titleRequired" }],
  [{ pin: null }, { pin: "pinRequired" }],
  [{ address: "9 Elm St" }, { pin: "pinUnconfirmed" }],
  [{ schedule: buildWindow("11:00", "10:00") }, { schedule: "endBeforeStart" }],
  [{ contactPhone: "ask Ines" }, { contactPhone: "invalidContactPhone" }],
])("the change %j gives the errors %j", (changes, expectedErrors) => {
  expect(findFormErrors({ ...VALUES, ...changes }, VALUES)).toEqual(
    expectedErrors,
  );
});

test("drops the address and pin of a task that becomes general", () => {
  expect(toTaskFields({ ...VALUES, subtype: "general" }, VALUES)).toMatchObject(
    { address: null, lat: null, lng: null },
  );
});

test("keeps the address of an imported general task", () => {
  const values = toFormValues(
    buildDayTask("task", { address: "The old mill" }),
  );

  expect(toTaskFields(values, values).address).toBe("The old mill");
});

test("moves the duplicate of a past task to today", () => {
  const task = buildDayTask(
    "task",
    buildWindow("10:00", "11:00", "2027-01-04"),
  );

  expect(createDuplicateValues(task, { nowMs: NOW_MS }).schedule).toEqual(
    buildWindow("10:00", "11:00"),
  );
});

test("leaves unavailable references out of a duplicate", () => {
  const task = buildDayTask("task", { assigneeId: "tom", nfcTagId: "tag" });
  const isAvailable = (collection) => collection === "nfcTags";

  expect(
    createDuplicateValues(task, { nowMs: NOW_MS, isAvailable }),
  ).toMatchObject({ assigneeId: null, nfcTagId: "tag" });
});

test.each([
  ["79 mass", "795 Mass Ave, Cambridge", "795 Mass Ave, Cambridge", false],
  [
    "795 mass ave apt 4",
    "795 Mass Ave, Cambridge",
    "795 mass ave apt 4",
    false,
  ],
  ["999 Mass Ave", "Mass Ave, Cambridge", "999 Mass Ave", true],
  ["Oak Street, Boston", "Boston, MA", "Oak Street, Boston", true],
  ["bost", "Boston, MA", "Boston, MA", true],
])(
  "for %j, choosing %j saves %j",
  (typedText, label, address, isApproximate) => {
    expect(resolveAddressMatch(typedText, label)).toEqual({
      address,
      isApproximate,
    });
  },
);
