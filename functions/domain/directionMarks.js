// Numbers copied from Contacts or typed in right-to-left text carry these invisible marks.
export const DIRECTION_MARK_PATTERN =
  /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
