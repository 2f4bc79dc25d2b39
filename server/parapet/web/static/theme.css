/* Fonts, design tokens and element defaults. The tokens mirror the app's styles/theme.js. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("/assets/fonts/Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("/assets/fonts/Inter-SemiBold.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url("/assets/fonts/Inter-Bold.ttf");
}

:root {
  color-scheme: light dark;
  --background: #f4f6f9;
  --surface: #ffffff;
  --muted: #eaeef4;
  --border: #dce2ea;
  --text: #16222f;
  --text-secondary: #556374;
  --primary: #2563eb;
  --navy: #14263f;
  --on-navy: #ffffff;
  --on-navy-secondary: #c0cad6;
  --navy-raised: #2a3b52;
  --link: #1d56d8;
  --link-tint: #e6eefe;
  --error: #b91c1c;
  --error-tint: #fde9e9;
  --warning: #9a4a06;
  --warning-tint: #fef0d9;
  --neutral: #475569;
  --neutral-tint: #eaeef4;
  --success: #15733a;
  --success-tint: #e1f5e8;
  --ai: #6d28d9;
  --ai-tint: #f0eafe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e151d;
    --surface: #18222e;
    --muted: #222f3e;
    --border: #2c3b4d;
    --text: #ecf0f5;
    --text-secondary: #9dabbc;
    --link: #8ab2ff;
    --link-tint: #172a4d;
    --error: #fca5a5;
    --error-tint: #451a1d;
    --warning: #fcc66b;
    --warning-tint: #40290c;
    --neutral: #c0cad6;
    --neutral-tint: #2a3747;
    --success: #7fdca0;
    --success-tint: #12351f;
    --ai: #c4b0fb;
    --ai-tint: #2c1f52;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.4;
}

strong {
  font-weight: 600;
}

a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
p a {
  text-decoration: underline;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.title {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

.secondary {
  color: var(--text-secondary);
}

.small {
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.footnote {
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.stack.tight {
  gap: 8px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row.wrap {
  flex-wrap: wrap;
}

.row.spread {
  flex-wrap: wrap;
  justify-content: space-between;
}

.tone-info {
  --tone: var(--link);
  --tone-tint: var(--link-tint);
}

.tone-error {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.tone-neutral {
  --tone: var(--neutral);
  --tone-tint: var(--neutral-tint);
}

.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

.tone-ai {
  --tone: var(--ai);
  --tone-tint: var(--ai-tint);
}
