/* Layout of the report page. */

.report [id] {
  scroll-margin-block: 16px;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
}

.report-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.report-header > :first-child {
  flex: 100 1 360px;
}

.report-header .button-group {
  flex: 1 1 auto;
  gap: 8px;
}

.report-header .button {
  padding-inline: 14px;
}

.report-project {
  color: var(--link);
  font-size: 0.9375rem;
  font-weight: 600;
}

.units-switch {
  display: flex;
  flex: 1 1 auto;
  padding: 3px;
  border-radius: 12px;
  background: var(--muted);
}

.units-switch a {
  flex: 1;
  padding: 10px 14px;
  border-radius: 9px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  text-align: center;
  white-space: nowrap;
}

.units-switch [aria-current] {
  background: var(--surface);
  color: var(--text);
}

/* On a phone, both columns form one, in which the plan follows the summary. */
.report-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}

.report-main,
.report-aside {
  display: contents;
}

.report-details,
.report-section.opening {
  order: -1;
}

.report-details {
  overflow: hidden;
}

.report-section,
.report-section > .stack {
  gap: 12px;
}

.report-section summary {
  padding-block: 10px;
  cursor: pointer;
}

.report-section summary h2 {
  display: inline;
}

.comment.internal {
  margin: 0 -8px;
  padding: 6px 8px;
  border: 1px dashed var(--warning);
  border-radius: 8px;
  background: var(--warning-tint);
}

.comment:target:not(.internal) {
  margin: -6px -8px;
  padding: 6px 8px;
  border-radius: 8px;
  background: var(--link-tint);
}

.report-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
}

@media (min-width: 900px) {
  .report-columns {
    grid-template-columns: minmax(0, 1fr) clamp(320px, 36%, 440px);
    gap: 20px;
  }

  .report-main,
  .report-aside {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 24px;
  }

  /* It scrolls with the page until its end is in view, and then stays. */
  .report-aside {
    position: sticky;
    bottom: 16px;
    align-content: start;
    align-self: end;
    gap: 16px;
    min-height: calc(100dvh - 32px);
  }

  .report-header .comments-link {
    display: none;
  }

  /* The plan needs no visible heading beside the report. */
  .report-aside .report-section > h2 {
    position: absolute;
    clip-path: inset(50%);
  }

  .report-footer .qr-code {
    gap: 4px;
  }

  .report-footer .qr-code svg {
    width: 128px;
    height: 128px;
  }
}
