/* The console's lists: toolbar, table and pager. */

.toolbar {
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
}

.search-form {
  flex: 1 1 400px;
}

.search-form select {
  flex: 0 1 200px;
  min-width: 0;
}

.search {
  position: relative;
  flex: 1 1 240px;
  max-width: 420px;
}

.search .icon {
  position: absolute;
  top: 14px;
  left: 14px;
  color: var(--text-secondary);
  pointer-events: none;
}

.search .input {
  padding-left: 44px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  color: var(--text);
  font-size: 0.875rem;
}

.chip:hover {
  background: var(--muted);
  text-decoration: none;
}

.chip[aria-current] {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}

th,
td {
  padding: 12px 16px;
  text-align: left;
}

th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

tbody tr:has(.row-link):hover {
  background: var(--background);
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.compact {
  white-space: nowrap;
}

.list {
  overflow: hidden;
}

.pager {
  min-height: 56px;
  padding: 4px 8px 4px 16px;
  border-top: 1px solid var(--border);
}

/* On a phone each table row becomes a card: the first cell on top, the others in one line. */
@media (max-width: 700px) {
  thead {
    display: none;
  }

  table,
  tbody {
    display: block;
  }

  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 12px;
    padding: 12px 16px;
  }

  tbody tr:first-child {
    border-top: 0;
  }

  td {
    padding: 0;
  }

  td:first-child {
    width: 100%;
  }

  td:not(:first-child) {
    color: var(--text-secondary);
    font-size: 0.875rem;
  }

  td:empty {
    display: none;
  }

  .search {
    max-width: none;
  }

  .search-form select {
    flex-grow: 1;
  }

  .chips {
    width: 100%;
    gap: 6px;
  }

  .chip {
    flex: 1 1 auto;
    justify-content: center;
    min-width: 44px;
    padding-inline: 2px;
    font-size: 0.8125rem;
  }
}
