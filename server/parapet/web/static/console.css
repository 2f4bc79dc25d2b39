/* Layout of the admin console. */

.console {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
  min-height: 100dvh;
}

.sidebar {
  background: var(--navy);
  color: var(--on-navy);
  --link: var(--on-navy);
  --text-secondary: var(--on-navy-secondary);
}

.sidebar > div {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 24px 12px 12px;
  overflow-y: auto;
}

.brand {
  min-width: 0;
  padding-inline: 12px;
  line-height: 1.3;
}

.menu-button {
  display: none;
}

.navigation {
  position: static;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  width: auto;
  padding: 0;
  overflow: visible;
  border: 0;
  background: var(--navy);
  color: inherit;
}

.navigation-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--on-navy-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}

.navigation-item:hover {
  color: var(--on-navy);
  text-decoration: none;
}

.navigation-item[aria-current] {
  background: var(--navy-raised);
  color: var(--on-navy);
}

.navigation form {
  margin-top: auto;
  padding-top: 16px;
  border-top: 1px solid var(--navy-raised);
}

.content {
  width: 100%;
  max-width: 1160px;
  margin-inline: auto;
  padding: 36px 40px 64px;
}

.page-header {
  margin-bottom: 8px;
}

.page-header p {
  margin-top: 4px;
}

.page-actions .button {
  flex: 1 1 auto;
  padding-inline: 14px;
  white-space: nowrap;
}

.back-link {
  justify-self: start;
  margin: -16px 0 -12px -16px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}

@media (min-width: 960px) {
  .columns.even {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.totals {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 16px;
  max-width: 480px;
}

.totals dd {
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.amount {
  color: var(--tone, var(--text));
}

.credit-summary {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 64px;
}

.credit-summary form {
  flex: 1 1 520px;
  align-items: start;
}

@media (min-width: 600px) {
  /* Aligns the button with the inputs, below their labels. */
  .credit-summary .button {
    margin-top: calc(0.875rem * 1.5 + 6px);
  }
}

.balance {
  color: var(--ai);
  font-size: 3rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
}

.screenshot {
  display: block;
  max-width: 100%;
  max-height: 640px;
  margin-inline: auto;
  border: 1px solid var(--border);
  border-radius: 8px;
}

@media (max-width: 959px) {
  .console {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar {
    position: sticky;
    top: 0;
    z-index: 1;
  }

  .sidebar > div {
    flex-direction: row;
    justify-content: space-between;
    gap: 0;
    height: 64px;
    padding: 8px 4px;
    overflow: hidden;
  }

  .brand div {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .menu-button {
    display: inline-flex;
    flex: none;
  }

  .navigation {
    position: fixed;
    inset: 64px 0 auto;
    max-height: calc(100dvh - 64px);
    padding: 4px 8px 12px;
    overflow-y: auto;
    border-radius: 0 0 16px 16px;
  }

  .navigation:not(:popover-open) {
    display: none;
  }

  .navigation::backdrop {
    top: 64px;
    background: rgb(14 21 29 / 50%);
  }

  .navigation form {
    margin-top: 8px;
  }

  .content {
    padding: 24px 16px 48px;
  }

  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 700px) {
  .page-header > * {
    flex: 1 1 100%;
  }
}

.input[type="file"] {
  padding: 6px;
}

.input::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 8px;
  background: var(--link-tint);
  color: var(--link);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.choice.inline {
  border: 1px solid var(--border);
  border-radius: 10px;
}
