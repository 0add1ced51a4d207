import { readFileSync } from "node:fs";

import { createGeocoder } from "./createGeocoder.js";

const HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE";
const GAZETTEER = `${HEADER}
-71.1057,42.3671,795,Massachusetts Ave,,Cambridge,,MA,02139
-71.0932,42.3592,77,Massachusetts Ave,,Cambridge,,MA,02139
-71.0783,42.3706,100,Cambridge St,,Cambridge,,MA,02141
-71.01,42.01,6,Elm St,,Cambridge,,MA,02139
-71.02,42.02,6-1/2,Elm St,,Cambridge,,MA,02139
-71.03,42.03,17-A,Elm St,,Cambridge,,MA,02139
-71.04,42.04,6,Elm Ct,,Cambridge,,MA,02139
-71.05,42.05,9,South Elm St,,Cambridge,,MA,02139
-71.06,42.06,303,Third St,1,Cambridge,,MA,02142
-71.06,42.06,303,Third St,2,Cambridge,,MA,02142
-71.07,42.07,10,St Paul St,,Cambridge,,MA,02139
-71.08,42.08,5,Clay St,,Cambridge,,MA,02140
-71.09,42.09,10,Clary St,,Cambridge,,MA,02139
-71.10,42.10,12,Lakeview Avenue,,Cambridge,,MA,02138
-71.11,42.11,1,Washington St,,Boston,,MA,02108
-71.12,42.12,1,Washington St,,Boston,,MA,02135
13.40,52.52,8,Müllerstraße,,Berlin,,,13353
-71.10,42.39,,,,Somerville,,MA,
`;
const CITY_HALL = "795 Massachusetts Ave, Cambridge, MA 02139";

const { searchAddresses, geocodeAddress } = createGeocoder(GAZETTEER);

describe("searchAddresses", () => {
  test("returns the position and label", () => {
    expect(searchAddresses("795 Massachusetts Avenue")[0]).toEqual({
      lat: 42.3671,
      lng: -71.1057,
      label: CITY_HALL,
    });
  });

  test.each([
    ["795 mass ave", CITY_HALL],
    ["795 masachusets ave", CITY_HALL],
    ["795 Massachusetts Ave., Cambridge, MA 02139, USA", CITY_HALL],
    ["cambridge AVENUE massachusetts 795", CITY_HALL],
    ["City Hall, 795 Mass Ave, 2nd floor", CITY_HALL],
    ["795-797 Mass Ave", CITY_HALL],
    ["795 mas", CITY_HALL],
    ["6 1/2 Elm Street", "6-1/2 Elm St, Cambridge, MA 02139"],
    ["6½ Elm St", "6-1/2 Elm St, Cambridge, MA 02139"],
    ["17a elm st", "17-A Elm St, Cambridge, MA 02139"],
    ["17 Elm St, Unit A", "17-A Elm St, Cambridge, MA 02139"],
    ["6 Elm Court #17", "6 Elm Ct, Cambridge, MA 02139"],
    ["303 3rd St", "303 Third St, Cambridge, MA 02142"],
    ["303 Thrid St", "303 Third St, Cambridge, MA 02142"],
    ["10 Saint Paul Street", "10 St Paul St, Cambridge, MA 02139"],
    ["12 Lake View Ave", "12 Lakeview Avenue, Cambridge, MA 02138"],
    ["1 Washington St 02135", "1 Washington St, Boston, MA 02135"],
    ["mullerstr. 8", "8 Müllerstraße, Berlin, 13353"],
  ])("finds %j first", (query, expectedLabel) => {
    expect(searchAddresses(query)[0].label).toBe(expectedLabel);
  });

  test("falls back to the street, at the nearest house number", () => {
    expect(searchAddresses("801 Mass Ave")[0]).toEqual({
      lat: 42.3671,
      lng: -71.1057,
      label: "Massachusetts Ave, Cambridge, MA",
    });
  });

  test.each([
    ["10 Clay St", "Clay St, Cambridge, MA"],
    ["6 S Elm St", "South Elm St, Cambridge, MA"],
  ])(
    "prefers the street of %j to that number on a similar street",
    (query, expectedLabel) => {
      expect(searchAddresses(query)[0].label).toBe(expectedLabel);
    },
  );

  test("prefers the named town to the same address in another town", () => {
    expect(searchAddresses("6 Elm St, Somerville, MA")[0].label).toBe(
      "Somerville, MA, United States",
    );
  });

  test("does not read a town's name as the street of an unknown address", () => {
    expect(searchAddresses("100 Nowhere St, Cambridge")[0].label).toBe(
      "Cambridge, MA, United States",
    );
  });

  test("lists a building with several units once", () => {
    expect(searchAddresses("303 Third St")).toHaveLength(1);
  });

  test.each(["zzqx wvut", "123 Nowhere Street", "12345", "?!", ""])(
    "finds nothing for %j",
    (query) => {
      expect(searchAddresses(query)).toEqual([]);
    },
  );
});

describe("geocodeAddress", () => {
  test.each([
    ["795 Mass Ave, Cambridge, Massachusetts 02139-3201", "address", true],
    ["795 masachusets ave", "address", false],
    ["795 Mass Ave, Arlington", "address", false],
    ["795 Mass Ave 02474", "address", false],
    ["6 Elm", "address", false],
    ["6B Elm St", "address", false],
    ["1 Washington St, Boston", "address", false],
    ["801 Mass Ave", "street", false],
    ["Somerville", "town", false],
  ])("gives %j precision %s and isExact %s", (query, precision, isExact) => {
    expect(geocodeAddress(query)).toMatchObject({ precision, isExact });
  });

  test("returns null without a match", () => {
    expect(geocodeAddress("zzqx")).toBeNull();
  });
});

describe("createGeocoder", () => {
  test("skips a row without a position", () => {
    const geocoder = createGeocoder(`${HEADER}\n,,6,Elm St,,Cambridge,,MA,`);

    expect(geocoder.searchAddresses("6 Elm St")).toEqual([]);
  });

  test("names the columns that the header lacks", () => {
    expect(() => createGeocoder("NUMBER,STREET\n6,Elm St")).toThrow("LON, LAT");
  });
});

describe("the bundled gazetteer", () => {
  const geocoder = createGeocoder(
    readFileSync(new URL("../../data/gazetteer.csv", import.meta.url), "utf8"),
  );

  test("finds a town without its accents", () => {
    expect(geocoder.searchAddresses("sao paulo")[0].label).toBe(
      "São Paulo, Brazil",
    );
  });

  test("ranks the town of countryCode first", () => {
    expect(
      geocoder.searchAddresses("Cambridge", { countryCode: "NZ" })[0].label,
    ).toBe("Cambridge, New Zealand");
  });
});
