/* A covered screen keeps its size. With none, its list would draw every row to try to fill it. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A field of several lines grows with its text. */
textarea {
  field-sizing: content;
}

/* A switch's knob stays white when it is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
