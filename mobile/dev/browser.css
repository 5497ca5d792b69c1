/* React Native mirrors `text-align: left` in a right-to-left layout; a browser does not. */
html[dir='rtl'] .text-left {
  text-align: right;
}

/* react-native-web places a switch's thumb for a left-to-right layout only. */
div:has(> input[role='switch']) {
  direction: ltr;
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

/* The fake Billing's store sheet. */
.test-store {
  display: grid;
  gap: 12px;
  max-width: 300px;
  margin: auto;
  padding: 20px;
  border-radius: 14px;
  font-family: system-ui, sans-serif;
}

.test-store h2 {
  font-weight: 700;
}

.test-store button {
  padding: 12px;
  border: 1px solid;
  border-radius: 8px;
}
