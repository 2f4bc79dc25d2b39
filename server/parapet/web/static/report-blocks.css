/* The blocks of a report, apart from its photos. */

.tone-high {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

.tone-medium {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.tone-low {
  --tone: var(--neutral);
  --tone-tint: var(--neutral-tint);
}

.key-figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.key-figures div {
  display: flex;
  flex: 1 1 max(100px, 17%);
  flex-direction: column-reverse;
  justify-content: flex-end;
  min-width: min-content;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

/* Three or six figures fill their rows evenly. */
.key-figures:has(> :nth-child(3):last-child) div {
  flex-basis: 0;
}

.key-figures:has(> :nth-child(6)) div {
  flex-basis: max(100px, 30%);
}

@media (min-width: 1160px) {
  .key-figures:has(> :nth-child(6)) div {
    flex-basis: 0;
  }
}

.key-figures dt,
.fact-grid dt {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.key-figures dd {
  color: var(--tone, inherit);
  font-size: 1.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
  overflow-wrap: normal;
}

.fact-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(116px, 1fr));
  gap: 12px 16px;
  padding: 16px;
}

.fact-grid .long {
  grid-column: span 2;
}

.fact-grid dd {
  color: var(--tone, inherit);
  font-weight: 600;
}

.report-section > :is(.paragraph, .recording) {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.recording {
  display: grid;
  gap: 4px;
}

.recording audio {
  width: min(100%, 420px);
  height: 44px;
}

.pin {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 28px;
  height: 28px;
  padding-inline: 4px;
  border-radius: 14px;
  background: var(--tone);
  color: var(--surface);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.entry {
  gap: 12px;
  padding: 16px;
}

.entry > header > div {
  flex: 1;
}

.entry:target,
.report:not(:has(:target)) .entry.shared {
  outline: 2px solid var(--link);
}

.data-table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}

.data-table :is(th, td) {
  padding: 10px 8px;
  text-align: left;
  white-space: pre-line;
}

.data-table :is(th, td):first-child {
  padding-left: 16px;
}

.data-table :is(th, td):last-child {
  padding-right: 16px;
}

.data-table th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.data-table :is(tbody, tfoot) tr {
  border-top: 1px solid var(--border);
}

.data-table .numeric {
  min-width: 5.25em;
  font-variant-numeric: tabular-nums;
  text-align: right;
  overflow-wrap: normal;
}

.data-table .narrow {
  white-space: nowrap;
}

.data-table tfoot,
.cell-strong {
  font-weight: 600;
}

.data-table small,
.cell-caption,
.cell-fine {
  color: var(--text-secondary);
}

.data-table small,
.cell-caption,
.cell-compact {
  font-size: 0.8125rem;
}

.data-table small {
  display: block;
}

.data-table td > :is(a, strong) {
  overflow-wrap: break-word;
}

.cell-fine {
  font-size: 0.6875rem;
}

@media (max-width: 600px) {
  /* The details go under the title and its badge, at full width. */
  .entry > header {
    flex-wrap: wrap;
    row-gap: 6px;
  }

  .entry > header > div,
  .stacked td:has(small) {
    display: contents;
  }

  .entry > header h3,
  .stacked td > :is(a, strong) {
    flex: 1 1 4.5em;
  }

  .entry > header p,
  .stacked small,
  .stacked [data-label] {
    flex-basis: 100%;
    order: 1;
  }

  .data-table:not(.stacked) {
    font-size: 0.8125rem;
  }

  /* Each row of a table that is too wide becomes a list of its values. */
  .stacked thead,
  .stacked td:empty {
    display: none;
  }

  .stacked tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 12px;
    padding: 12px 16px;
  }

  .data-table.stacked tbody tr:first-child {
    border-top: 0;
  }

  .data-table.stacked td:nth-child(n) {
    padding: 0;
    text-align: left;
  }

  .stacked td:first-child:not(:has(small)) {
    font-weight: 600;
  }

  .labelled [data-label]:not(:empty) {
    display: grid;
    grid-template-columns: 7.25rem minmax(0, 1fr);
    align-items: baseline;
    gap: 8px;
  }

  .labelled .long[data-label]:not(:empty) {
    grid-template-columns: minmax(0, 1fr);
    gap: 0;
  }

  .labelled [data-label]::before {
    content: attr(data-label);
    color: var(--text-secondary);
    font-size: 0.8125rem;
    font-weight: 400;
  }
}
