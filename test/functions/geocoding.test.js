import { callFunction } from "../support/callFunction";
import { seedCompany } from "../support/seedCompany";

let company;

beforeAll(async () => {
  company = await seedCompany();
});

describe("searchAddresses", () => {
  test("answers an employee with the matching address first", async () => {
    const { results } = await callFunction(
      company.employee,
      "searchAddresses",
      { query: "795 mass ave" },
    );

    expect(results[0]).toEqual({
      lat: expect.closeTo(42.367, 2),
      lng: expect.closeTo(-71.106, 2),
      label: "795 Massachusetts Ave, Cambridge, MA 02139",
    });
  });

  test("refuses a signed-out caller", async () => {
    await expect(
      callFunction(null, "searchAddresses", { query: "Broadway" }),
    ).rejects.toMatchObject({ reason: "signedOut" });
  });

  test("refuses a query over 500 characters", async () => {
    await expect(
      callFunction(company.employee, "searchAddresses", {
        query: "a".repeat(501),
      }),
    ).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

describe("geocodeAddresses", () => {
  test("answers each query in order and marks the exact matches", async () => {
    const { matches } = await callFunction(
      company.dispatcher,
      "geocodeAddresses",
      {
        queries: ["45 Prospect St", "9999 Prospect St", "zzqx"],
      },
    );

    expect(matches).toMatchObject([
      { precision: "address", isExact: true },
      { precision: "street", isExact: false },
      null,
    ]);
  });

  test("refuses an employee", async () => {
    await expect(
      callFunction(company.employee, "geocodeAddresses", { queries: [] }),
    ).rejects.toMatchObject({ reason: "notAllowed" });
  });

  test("refuses more than 200 queries", async () => {
    await expect(
      callFunction(company.dispatcher, "geocodeAddresses", {
        queries: Array(201).fill("Broadway"),
      }),
    ).rejects.toMatchObject({ reason: "invalidInput" });
  });
});
