import { format } from "node:util";

// A test that expects an error replaces the method:
// jest.spyOn(console, "error").mockImplementation(() => {})
const messages = [];

function recordError(...args) {
  messages.push(format(...args));
}

beforeEach(() => {
  console.error = recordError;
});

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `console.error was called:\n${unexpectedMessages.join("\n")}`,
    );
  }
});
