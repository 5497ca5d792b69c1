/* React Native mirrors `text-align: left` in a right-to-left layout; a browser does not. */
html[dir='rtl'] .text-left {
  text-align: right;
}

/* Inputs draw their own focus border. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* Keeps the preview, and its sheets, as wide as a large phone. */
body {
  max-width: 480px;
  margin: 0 auto;
  transform: translateZ(0);
}
