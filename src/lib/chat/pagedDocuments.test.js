import {
  appendPage,
  EMPTY_PAGES,
  getCursor,
  replaceNewest,
} from "./pagedDocuments";

const QUERY = { orderBy: [["at", "desc"]], limit: 3 };

const buildDocuments = (...times) => times.map((at) => ({ id: `${at}`, at }));
const listTimes = ({ newest, older }) =>
  [...newest, ...older].map(({ at }) => at);
const receiveResult = (pages, ...times) =>
  replaceNewest(pages, buildDocuments(...times), QUERY);
const receivePage = (pages, cursor, ...times) =>
  appendPage(pages, { cursor, page: buildDocuments(...times) }, QUERY);

const FIRST_PAGES = receiveResult(EMPTY_PAGES, 9, 8, 7);
const FIRST_CURSOR = getCursor(FIRST_PAGES, QUERY);

test("has no cursor when the listener's result is under the limit", () => {
  expect(getCursor(receiveResult(EMPTY_PAGES, 2, 1), QUERY)).toBeNull();
});

test("continues after the last document of the previous page", () => {
  const pages = receivePage(FIRST_PAGES, FIRST_CURSOR, 6, 5, 4);

  expect(getCursor(pages, QUERY).at).toBe(4);
});

test("has no cursor after a page under the limit", () => {
  expect(
    getCursor(receivePage(FIRST_PAGES, FIRST_CURSOR, 6), QUERY),
  ).toBeNull();
});

test("keeps a document that a new one pushes out of the listener's result", () => {
  const pages = receivePage(FIRST_PAGES, FIRST_CURSOR, 6);

  expect(listTimes(receiveResult(pages, 10, 9, 8))).toEqual([10, 9, 8, 7, 6]);
});

test("drops the older documents when the next result does not overlap them", () => {
  expect(listTimes(receiveResult(FIRST_PAGES, 22, 21, 20))).toEqual([
    22, 21, 20,
  ]);
});

test("ignores a page that was requested before the list was reset", () => {
  const pages = receiveResult(FIRST_PAGES, 22, 21, 20);

  expect(receivePage(pages, FIRST_CURSOR, 6, 5, 4)).toBe(pages);
});
