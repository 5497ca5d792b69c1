/* The colours repeat the app's tokens in mobile/src/theme/tokens.ts. */
:root {
  color-scheme: light dark;
  --primary: #1fd1b2;
  --primary-edge: #0fa58d;
  --on-fill: #1b2233;
  --danger: #ff6b6b;
  --page: #fbfaf7;
  --surface: #ffffff;
  --line: #e8e5de;
  --edge: #d9d5cc;
  --ink: #1b2233;
  --muted: #5a6478;
  --primary-text: #08705f;
  --primary-tint: #dffaf3;
  --danger-text: #b42332;
  --danger-tint: #ffecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #12161f;
    --surface: #1c2230;
    --line: #313a4e;
    --edge: #3c465d;
    --ink: #f3f5f9;
    --muted: #a9b2c5;
    --primary-text: #5fe6ce;
    --primary-tint: #123a37;
    --danger-text: #ffa0a0;
    --danger-tint: #432327;
  }
}

@font-face {
  font-family: Nunito;
  font-weight: 600;
  font-display: swap;
  src: url(nunito-600.woff2);
}

@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url(nunito-900.woff2);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font: 600 1rem/1.5 Nunito, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main,
form,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  max-width: 420px;
  margin-inline: auto;
  padding: 32px 16px;
}

.mascot {
  align-self: center;
}

h1 {
  font-size: 1.875rem;
  font-weight: 900;
  line-height: 1.25;
  text-align: center;
}

.intro,
.footnote {
  color: var(--muted);
  text-align: center;
  text-wrap: balance;
}

.intro {
  margin-bottom: 12px;
}

.intro strong {
  display: block;
  color: var(--ink);
}

.footnote {
  font-size: 0.875rem;
}

label {
  margin-bottom: -6px;
  font-size: 0.875rem;
  font-weight: 900;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  font: inherit;
}

input {
  border: 2px solid var(--edge);
  border-radius: 18px;
  background: var(--surface);
  color: inherit;
}

input:focus {
  border-color: var(--primary-edge);
  outline: 3px solid var(--primary-tint);
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger-tint);
}

#code {
  font-size: 1.875rem;
  font-weight: 900;
  letter-spacing: 0.3em;
  text-indent: 0.3em;
  text-align: center;
}

button {
  --button-edge: var(--primary-edge);
  margin-bottom: 5px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  box-shadow: 0 5px var(--button-edge);
  color: var(--on-fill);
  font-weight: 900;
  cursor: pointer;
}

button.secondary {
  --button-edge: var(--edge);
  border: 2px solid var(--line);
  background: var(--surface);
  color: var(--ink);
}

button:active {
  box-shadow: 0 1px var(--button-edge);
  transform: translateY(4px);
}

a {
  align-self: center;
  padding: 10px 16px;
  color: var(--primary-text);
  font-weight: 900;
  text-align: center;
  text-decoration: none;
}

button:focus-visible,
a:focus-visible {
  outline: 3px solid var(--primary-text);
  outline-offset: 3px;
}

.error,
.notice {
  padding: 10px 14px;
  border-radius: 16px;
  font-size: 0.875rem;
}

.error {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.notice {
  background: var(--primary-tint);
  color: var(--primary-text);
}
