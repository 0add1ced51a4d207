/* A multiline TextInput grows with its text on a phone. A textarea needs this rule to do so. */
textarea {
  field-sizing: content;
}
