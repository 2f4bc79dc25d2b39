/* Layout of the admin console. */

.console { display: grid; grid-template-columns: 256px minmax(0, 1fr); min-height: 100dvh; }

.sidebar { background: var(--navy); color: var(--on-navy); --link: var(--on-navy); --text-secondary: var(--on-navy-secondary); }

.sidebar > div { position: sticky; top: 0; display: flex; flex-direction: column; gap: 24px; height: 100dvh; padding: 24px 12px 12px; overflow-y: auto; }

.brand { min-width: 0; padding-inline: 12px; line-height: 1.3; }

.menu-button { display: none; }

.navigation { position: static; display: flex; flex: 1; flex-direction: column; gap: 2px; width: auto; padding: 0; overflow: visible; border: 0; background: var(--navy); color: inherit; }

.navigation-item { display: flex; align-items: center; gap: 12px; width: 100%; min-height: 48px; padding: 0 12px; border: 0; border-radius: 10px; background: none; color: var(--on-navy-secondary); font-size: 0.9375rem; font-weight: 600; cursor: pointer; }

.navigation-item:hover { color: var(--on-navy); text-decoration: none; }

.navigation-item[aria-current] { background: var(--navy-raised); color: var(--on-navy); }

.navigation form { margin-top: auto; padding-top: 16px; border-top: 1px solid var(--navy-raised); }

.content { width: 100%; max-width: 1160px; margin-inline: auto; padding: 36px 40px 64px; }

.page-header { margin-bottom: 8px; }

.page-header p { margin-top: 4px; }

.back-link { justify-self: start; margin: -16px 0 -12px -16px; }

.columns { display: grid; grid-template-columns: minmax(0, 3fr) minmax(0, 2fr); align-items: start; gap: 16px; }

.field-row { display: grid; grid-template-columns: repeat(auto-fit, minmax(160px, 1fr)); gap: 16px; }

.toolbar { padding: 12px 16px; border-bottom: 1px solid var(--border); }

.search { position: relative; flex: 1 1 240px; max-width: 420px; }

.search .icon { position: absolute; top: 14px; left: 14px; color: var(--text-secondary); pointer-events: none; }

.search .input { padding-left: 44px; }

.chips { display: flex; flex-wrap: wrap; gap: 8px; }

.chip { display: inline-flex; align-items: center; min-height: 44px; padding: 0 16px; border: 1px solid var(--border); border-radius: 22px; color: var(--text); font-size: 0.875rem; }

.chip:hover { background: var(--muted); text-decoration: none; }

.chip[aria-current] { border-color: var(--text); background: var(--text); color: var(--background); }

table { width: 100%; border-collapse: collapse; font-size: 0.9375rem; }

th, td { padding: 12px 16px; text-align: left; }

th { color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }

tbody tr { position: relative; border-top: 1px solid var(--border); }

tbody tr:has(.row-link):hover { background: var(--background); }

.row-link { color: inherit; }

.row-link::after { content: ""; position: absolute; inset: 0; }

.numeric { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }

.compact { white-space: nowrap; }

.list { overflow: hidden; }

.pager { min-height: 56px; padding: 4px 8px 4px 16px; border-top: 1px solid var(--border); }

.amount { color: var(--tone, var(--text)); }

.credit-summary { display: flex; flex-wrap: wrap; gap: 16px 64px; }

.credit-summary form { flex: 1 1 520px; align-items: start; }

@media (min-width: 600px) {
  /* Aligns the button with the inputs, below their labels. */
  .credit-summary .button { margin-top: calc(0.875rem * 1.5 + 6px); }
}

.balance { color: var(--ai); font-size: 3rem; font-weight: 700; font-variant-numeric: tabular-nums; line-height: 1.1; }

.screenshot { display: block; max-width: 100%; max-height: 640px; margin-inline: auto; border: 1px solid var(--border); border-radius: 8px; }

@media (max-width: 959px) {
  .console { grid-template: auto 1fr / minmax(0, 1fr); }

  .sidebar { position: sticky; top: 0; z-index: 1; }

  .sidebar > div { flex-direction: row; justify-content: space-between; gap: 0; height: 64px; padding: 8px 4px; overflow: hidden; }

  .brand div { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

  .menu-button { display: inline-flex; flex: none; }

  .navigation { position: fixed; inset: 64px 0 auto; max-height: calc(100dvh - 64px); padding: 4px 8px 12px; overflow-y: auto; border-radius: 0 0 16px 16px; }

  .navigation:not(:popover-open) { display: none; }

  .navigation::backdrop { top: 64px; background: rgb(14 21 29 / 50%); }

  .navigation form { margin-top: 8px; }

  .content { padding: 24px 16px 48px; }

  .columns { grid-template-columns: minmax(0, 1fr); }
}

/* On a phone each table row becomes a card: the first cell on top, the others in one line. */
@media (max-width: 700px) {
  thead { display: none; }

  table, tbody { display: block; }

  tbody tr { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 12px; padding: 12px 16px; }

  tbody tr:first-child { border-top: 0; }

  td { padding: 0; }

  td:first-child { width: 100%; }

  td:not(:first-child) { color: var(--text-secondary); font-size: 0.875rem; }

  td:empty { display: none; }

  .search { max-width: none; }
}
