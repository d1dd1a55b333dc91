/* A phone draws no focus ring or scroll bar of its own. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
