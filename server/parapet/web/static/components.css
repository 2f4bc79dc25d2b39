/* Components shared by the public pages and the console. */

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.card.padded,
.card-section {
  padding: 20px;
}

.card-section + .card-section {
  border-top: 1px solid var(--border);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--link-tint);
  color: var(--link);
  font-weight: 600;
  text-align: center;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}

.button:active {
  filter: brightness(0.9);
}

.button.primary {
  background: var(--primary);
  color: #ffffff;
}

.button.danger {
  background: var(--error-tint);
  color: var(--error);
}

.button.plain {
  padding-inline: 12px;
  background: none;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.9375rem;
}

.banner .icon {
  margin-top: 2px;
}

.part {
  display: inline-block;
}

.company-logo {
  flex: none;
  max-width: min(140px, 35vw);
  max-height: 40px;
  border-radius: 8px;
}

.row-link {
  color: inherit;
}

.row-link::after {
  content: "";
  position: absolute;
  inset: 0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--navy-raised);
  color: var(--on-navy);
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 16px;
  text-align: center;
}

.empty-state > .icon {
  width: 80px;
  height: 80px;
  margin-bottom: 12px;
  padding: 22px;
  border-radius: 50%;
  background: var(--link-tint);
  color: var(--link);
  stroke-width: 1.5;
  overflow: visible;
}

.empty-state p {
  max-width: 40ch;
  margin-bottom: 12px;
}

.facts {
  display: grid;
  grid-template-columns: fit-content(50%) minmax(0, 1fr);
  gap: 8px 20px;
  font-size: 0.9375rem;
}

.facts dt {
  color: var(--text-secondary);
}

.facts dd {
  text-align: right;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}

.field-label {
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

legend.field-label {
  margin-bottom: 6px;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

.field-error .icon {
  margin-top: 2px;
}

.input {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  text-overflow: ellipsis;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
}

.input::placeholder {
  color: var(--text-secondary);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid] {
  outline: 2px solid var(--error);
  outline-offset: -1px;
  scroll-margin-bottom: 80px; /* Focusing the field also scrolls to its message. */
}

.input[autocomplete="one-time-code"] {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

select.input {
  padding-right: 44px;
  background: var(--surface) url("chevron-down.svg") no-repeat right 14px center / 18px;
  appearance: none;
}

textarea.input {
  resize: vertical;
}

.choices {
  max-height: 420px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 10px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 48px;
  padding: 8px 14px;
  cursor: pointer;
}

.choice:not([hidden]) ~ .choice {
  border-top: 1px solid var(--border);
}

.choice:has(:checked) {
  background: var(--link-tint);
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.no-choices {
  padding: 16px;
}

.choice:not([hidden]) ~ .no-choices {
  display: none;
}

.choice small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

@media (max-width: 600px) {
  .card.padded,
  .card-section {
    padding: 16px;
  }
}
