@font-face {
  font-family: Roboto;
  src: url('/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: bold;
  src: url('/assets/fonts/Roboto-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#efe7dd, #121212);
  --surface: light-dark(#ffffff, #211d1c);
  --surface-muted: light-dark(#f7f3ee, #302a28);
  --border: light-dark(#e2d8cc, #3b3431);
  --text: light-dark(#2b211a, #ffffff);
  --text-muted: light-dark(#6b5c50, #b5aaa2);
  --accent: #ffa726;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.35 Roboto,
    sans-serif;
}

button {
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px 28px;
}

iframe {
  position: sticky;
  top: 16px;
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid light-dark(#2b211a, #3b3431);
  border-radius: 28px;
  background: var(--surface-muted);
}

.tools {
  display: grid;
  flex: 1 1 480px;
  gap: 22px;
  max-width: 900px;
  padding-top: 8px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

h1 span,
p,
footer,
.row-label {
  color: var(--text-muted);
  font-weight: normal;
}

h2 {
  font-size: 17px;
}

section {
  display: flex;
  flex: 1 1 250px;
  flex-direction: column;
  gap: 8px;
}

.sign-in {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.sign-in section:first-child {
  flex-basis: 450px;
}

.card {
  flex: 1;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.empty {
  display: grid;
  place-items: center;
  padding: 24px;
  text-align: center;
}

li {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 52px;
  padding: 0 10px 0 16px;
}

li + li {
  border-top: 1px solid var(--border);
}

.row-label {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

time,
footer {
  font-size: 12px;
}

.copy {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--surface-muted);
}

.copy[data-copied='true'] {
  animation: copied 700ms;
}

@keyframes copied {
  from {
    background: #2fdb72;
  }
}

.codes li:first-child .copy {
  background-color: var(--accent);
  color: #2a1b0b;
  font-size: 20px;
  font-weight: bold;
}

.passes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
  gap: 12px;
}

.pass {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px;
}

.pass:hover,
.pass[data-presented='true'] {
  border-color: var(--accent);
}

.pass[data-presented='true'] {
  box-shadow: 0 0 0 3px var(--accent);
}

.qr-code {
  flex: 0 0 100px;
  padding: 12px;
  border-radius: 10px;
  background: #ffffff;
}

/* The app refuses a frame with several codes, so leave a phone only one to read. */
.passes:has(.pass:hover) .pass:not(:hover) svg {
  filter: blur(3px);
  opacity: 0.3;
}

.pass-text {
  display: grid;
  justify-items: start;
  gap: 2px;
  font-size: 13px;
}

.pass-text b {
  font-size: 15px;
}

.pass-text code {
  color: var(--text-muted);
  font-size: 12px;
}

.verdict {
  padding: 1px 8px;
  border-radius: 999px;
  background: #2fdb72;
  color: #04210f;
  font-size: 11px;
  font-weight: bold;
}

.verdict[data-verdict='DENY'] {
  background: #a80b1c;
  color: #ffffff;
}
