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

/* A phone shows each row of a wide table as a list of labelled values. */
@media (max-width: 600px) {
  .data-table:not(.wide) {
    font-size: 0.8125rem;
  }

  .data-table.wide thead,
  .data-table.wide td:empty {
    display: none;
  }

  .data-table.wide tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 12px;
    padding: 12px 16px;
  }

  .data-table.wide tbody tr:first-child {
    border-top: 0;
  }

  .data-table.wide td:nth-child(n) {
    padding: 0;
    text-align: left;
  }

  .data-table.wide td:first-child {
    font-weight: 600;
  }

  .data-table.wide td:has(small) {
    flex: 1;
    font-weight: 400;
  }

  .data-table.wide [data-label]:not(:empty) {
    display: grid;
    flex-basis: 100%;
    grid-template-columns: 7.25rem minmax(0, 1fr);
    align-items: baseline;
    gap: 8px;
    order: 1;
  }

  .data-table.wide [data-label]::before {
    content: attr(data-label);
    color: var(--text-secondary);
    font-size: 0.8125rem;
    font-weight: 400;
  }
}
