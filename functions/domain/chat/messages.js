export const MAX_MESSAGE_LENGTH = 4000;
const MAX_EXCERPT_LENGTH = 160;

/** Returns `text` without outer white space, or "" when none of it is visible. */
export function normalizeMessageText(text) {
  return /^[\s\u200b-\u200f\u2060]*$/.test(text) ? "" : text.trim();
}

/** Returns the start of `text` on one line, without splitting a surrogate pair. */
export function getExcerpt(text) {
  const characters = Array.from(text.replace(/\s+/g, " ").trim());
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join("")}…`
    : characters.join("");
}

/** What a thread's summary holds of its last message. */
export function summarizeMessage(message) {
  const { senderId, senderName, text, urgent, attachments } = message;
  return {
    senderId,
    senderName,
    text: getExcerpt(text),
    urgent,
    attachmentKind: attachments[0]?.kind ?? null,
  };
}
