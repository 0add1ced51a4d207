import Papa from "papaparse";

const REQUIRED_COLUMNS = ["LON", "LAT", "NUMBER", "STREET"];

/**
 * Calls `handleRow` for each row of an OpenAddresses CSV that has a position and
 * a street or city, and returns the count of the other rows. Rows are not
 * collected, which bounds the memory that a large file takes.
 */
export default function readGazetteerRows(csvText, handleRow) {
  let skippedCount = 0;
  let columnIndexes = null;

  Papa.parse(csvText, {
    skipEmptyLines: "greedy",
    step: ({ data: cells }) => {
      if (!columnIndexes) {
        columnIndexes = readHeader(cells);
        return;
      }
      const row = readRow(
        (name) => cells[columnIndexes.get(name)]?.trim() ?? "",
      );
      if (isUsable(row)) {
        handleRow(row);
      } else {
        skippedCount += 1;
      }
    },
  });
  return skippedCount;
}

function readHeader(cells) {
  const names = cells.map((cell) => cell.trim().toUpperCase());
  const missingColumns = REQUIRED_COLUMNS.filter(
    (name) => !names.includes(name),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `gazetteer header lacks the columns ${missingColumns.join(", ")}`,
    );
  }
  return new Map(names.map((name, index) => [name, index]));
}

function readRow(getCell) {
  const readDegrees = (name) => Number(getCell(name).replace(",", ".") || NaN);
  return {
    lng: readDegrees("LON"),
    lat: readDegrees("LAT"),
    number: getCell("NUMBER"),
    street: getCell("STREET"),
    city: getCell("CITY"),
    district: getCell("DISTRICT"),
    region: getCell("REGION"),
    postcode: getCell("POSTCODE"),
    countryCode:
      getCell("COUNTRY")
        .toUpperCase()
        .match(/^[A-Z]{2}$/)?.[0] ?? "",
  };
}

function isUsable({ lat, lng, street, city }) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && Boolean(street || city);
}
