/* Gives text and inputs in the browser preview the behaviour that they have on a phone. */
body {
  user-select: none;
}
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
[dir='auto'] {
  min-width: 0;
}
[dir='auto'][aria-hidden='true'] {
  min-width: auto;
}
