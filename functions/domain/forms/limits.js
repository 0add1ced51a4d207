export const MAX_TEMPLATE_NAME_LENGTH = 120;
export const MAX_FIELD_COUNT = 50;
export const MAX_LABEL_LENGTH = 200;
export const MAX_OPTION_COUNT = 30;
export const MAX_OPTION_LENGTH = 80;

// 50 answers of this length, at 3 bytes a character, and the largest template
// together stay under Firestore's 1 MiB per document.
export const MAX_TEXT_ANSWER_LENGTH = 2000;
