.system-dialog,
.system-notice {
  border: 0;
  border-radius: 14px;
  background: #2c2c2e;
  color: #fff;
  font:
    15px/1.35 system-ui,
    sans-serif;
}

.system-dialog {
  width: 270px;
  padding: 0;
  text-align: center;
  color-scheme: dark;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-dialog p {
  margin: 20px 16px;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog input {
  margin-bottom: 16px;
  padding: 10px;
  border: 0;
  border-radius: 8px;
  font: inherit;
}

.system-dialog button {
  width: 100%;
  height: 48px;
  border: 0;
  border-top: 1px solid #48484a;
  outline-offset: -4px;
  background: none;
  color: #8ab2ff;
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}

.system-notice {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  padding: 12px 16px;
  overflow-wrap: anywhere;
  white-space: pre-line;
  pointer-events: none;
  animation: system-notice 4s;
}

.system-notice::after {
  content: attr(data-text);
}

@keyframes system-notice {
  0%,
  100% {
    opacity: 0;
  }
  5%,
  90% {
    opacity: 1;
  }
}
