.preview {
  --surface: light-dark(#fff, #18222e);
  --muted: light-dark(#eaeef4, #222f3e);
  --border: light-dark(#dce2ea, #2c3b4d);
  --secondary: light-dark(#556374, #9dabbc);
  --link: light-dark(#1d56d8, #8ab2ff);
  --link-tint: light-dark(#e6eefe, #172a4d);
  --semibold: Inter_600SemiBold, system-ui, sans-serif;
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  background: var(--muted);
  color: light-dark(#16222f, #ecf0f5);
  color-scheme: light dark;
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.preview iframe {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid light-dark(#0b1420, #3e5068);
  border-radius: 32px;
  box-shadow: 0 20px 50px rgb(20 38 63 / 30%);
}

.panel {
  display: grid;
  flex: 0 1 680px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  align-content: safe center;
  gap: 0 12px;
  overflow-y: auto;
}

.panel header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 16px;
  margin-bottom: 16px;
}

.panel header img {
  width: 36px;
}

.panel h1 {
  flex: 1;
  margin: 0;
  font: 20px var(--semibold);
}

.panel h2 {
  margin: 0 0 8px;
  color: var(--secondary);
  font: 12px var(--semibold);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.panel a {
  color: var(--link);
  font-family: var(--semibold);
  text-decoration: none;
}

.panel p {
  margin: 8px 0 0;
  color: var(--secondary);
  font-size: 12px;
  line-height: 18px;
}

.panel code {
  white-space: nowrap;
  user-select: all;
}

.panel section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.panel button {
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}

.panel .pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 8px;
}

.panel .field {
  display: grid;
  gap: 2px;
  margin-bottom: 6px;
  color: var(--secondary);
  font-size: 12px;
}

.panel .field input {
  min-width: 0;
  padding: 8px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: none;
  font-family: inherit;
  font-size: 14px;
}

.panel .field input:invalid {
  border-color: #b91c1c;
  outline-color: #b91c1c;
}

.panel .login {
  display: flex;
  justify-content: space-between;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 6px 8px;
  color: var(--secondary);
  font-size: 13px;
}

.panel .login:hover {
  background: var(--link-tint);
}

.panel .login strong {
  color: var(--link);
  font: 14px/20px var(--semibold);
}

.panel .action {
  width: 100%;
  margin-top: 6px;
  padding: 8px 0;
  background: var(--link-tint);
  color: var(--link);
  font: 13px/20px var(--semibold);
}

.panel .action:disabled {
  opacity: 0.5;
  cursor: default;
}

.panel .segments {
  padding: 2px;
  border-radius: 10px;
  background: var(--muted);
  font-size: 13px;
}

.panel .segments button {
  padding: 3px 9px;
}

.panel .segments [aria-pressed="true"] {
  background: #2563eb;
  color: #fff;
}

.panel [role="switch"] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat #8593a5;
  cursor: pointer;
  transition: background 0.15s;
}

.panel [role="switch"]:checked {
  background-color: #2563eb;
  background-position: right;
}
