/*
 * The body plays the phone's screen, and the panel has a strip of its own beneath it. Containment keeps
 * the app's sheets, which are fixed, inside the body, so neither the app nor the panel can cover the other.
 */
html {
  --dev-opener-height: 26px;
  --dev-height: var(--dev-opener-height);
  overflow: hidden;
}

html:has(.dev-sections) {
  --dev-height: min(45dvh, 250px);
}

html > body {
  contain: layout;
  height: calc(100% - var(--dev-height));
  overflow: visible;
}

.dev-panel {
  --muted: light-dark(#52525b, #a8a8b3);
  --line: light-dark(#c9c9d1, #45454d);
  --field: light-dark(#fff, #26262b);
  --accent: light-dark(#0b57c2, #8ab8ff);
  color-scheme: light dark;
  position: fixed;
  inset: 100% 0 auto;
  display: flex;
  flex-direction: column;
  height: var(--dev-height);
  background: light-dark(#ececf0, #0b0b0d);
  color: light-dark(#18181b, #ececf0);
  font:
    13px/1.4 system-ui,
    sans-serif;
  accent-color: var(--accent);
}

.dev-panel :where(button, input, select) {
  color: inherit;
  font: inherit;
}

.dev-opener {
  flex: 0 0 var(--dev-opener-height);
  padding: 0 16px;
  overflow: hidden;
  border: 0;
  background: none;
  color: var(--muted);
  font-size: 12px;
  text-overflow: ellipsis;
  white-space: nowrap;
  outline-offset: -2px;
  cursor: pointer;
}

.dev-opener:hover {
  background: #8882;
}

.dev-opener::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 5px;
  margin: 0 8px 2px 0;
  background: currentColor;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

.dev-opener[aria-expanded='true']::before {
  rotate: 180deg;
}

.dev-opener span {
  margin-left: 4px;
  color: var(--accent);
}

.dev-sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  align-items: start;
  gap: 16px 32px;
  padding: 12px 16px 16px;
  border-top: 1px solid var(--line);
  overflow-y: auto;
}

.dev-panel :is(fieldset, p, ol) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.dev-panel legend {
  padding: 0 0 8px;
  font-weight: 600;
}

.dev-panel p {
  color: var(--muted);
}

.dev-panel ol {
  font:
    12px/1.6 ui-monospace,
    monospace;
  list-style-position: inside;
  overflow-wrap: anywhere;
}

.dev-fields {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 8px 12px;
}

.dev-fields > :is(p, div) {
  grid-column: 1 / -1;
}

.dev-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.dev-fields > :is(input, select),
.dev-chips > * {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--field);
}

.dev-chips > * {
  display: flex;
  align-items: center;
  gap: 6px;
  cursor: pointer;
}

.dev-chips > :is(:hover, :has(:checked)) {
  border-color: var(--accent);
}

.dev-chips input {
  margin: 0;
}
