/* The roof plan of a report. */

.plan {
  overflow: hidden;
}

.plan .scroller {
  overflow-x: auto;
}

.plan svg {
  display: block;
  min-width: 100%;
  font-weight: 600;
  stroke-linejoin: round;
  text-anchor: middle;
}

.plan text {
  dominant-baseline: central;
  paint-order: stroke;
}

.plan a:hover {
  text-decoration: none;
}

.plan a:hover circle {
  stroke: var(--link);
}

.plan figcaption {
  padding: 10px 16px 12px;
  border-top: 1px solid var(--border);
}

.legend-item {
  margin-right: 10px;
  white-space: nowrap;
}

.legend-item::before {
  content: "● ";
  color: var(--tone);
}

/* The colour names of presentation/plan/shapes.py that the theme lacks. */
.plan {
  --secondary: var(--text-secondary);
  --high: var(--error);
  --medium: var(--warning);
  --low: var(--neutral);
  --high-tint: var(--error-tint);
  --medium-tint: var(--warning-tint);
  --low-tint: var(--neutral-tint);
}
