/* Only the heading weight is downloaded: a second one would exceed a page's 50 kB budget. */
@font-face {
  font-family: 'Inter Heading';
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
}

:root {
  color-scheme: light dark;
  --sans: Inter, system-ui, sans-serif;
  --heading: 'Inter Heading', var(--sans);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font: var(--font-body) var(--sans);
  overflow-wrap: anywhere;
}

/* By default these languages break a line inside a word. */
body:lang(ja) {
  word-break: auto-phrase;
}

body:lang(ko) {
  word-break: keep-all;
}

h1 {
  font: 700 var(--font-display) var(--heading);
  letter-spacing: -0.02em;
}

h2 {
  font: 700 var(--font-headline) var(--heading);
}

.muted {
  color: var(--textMuted);
}

.secondary {
  color: var(--textMuted);
  font: var(--font-secondary) var(--sans);
  font-variant-numeric: tabular-nums;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

/* Light from one side, as in the app's name. */
.featured {
  background:
    radial-gradient(90% 160% at 100% 0, color-mix(in srgb, var(--info) 28%, transparent), transparent 60%),
    var(--featured);
  color: var(--text);
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font: 700 var(--font-headline) var(--heading);
}

.brand-mark {
  width: 20px;
  height: 20px;
  border: 2px solid var(--accent);
  border-radius: 50%;
  background: linear-gradient(90deg, transparent 50%, var(--accent) 50%);
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--surfaceMuted);
  color: var(--accentText);
  font: 700 var(--font-secondary) var(--heading);

  .icon {
    width: 1rem;
    height: 1rem;
  }
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 8%, transparent);
  text-align: start;
  text-wrap: wrap;
}

.success {
  color: var(--success);
}

.danger {
  color: var(--danger);
}
