/* Layout of the sign-in, report link, account deletion and error pages. */

.split {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;
}

.hero {
  display: grid;
  align-content: end;
  justify-items: start;
  gap: 8px;
  padding: 40px 24px 32px;
  background: var(--navy);
  color: var(--on-navy);
}

.hero > img {
  margin-bottom: 12px;
}

.hero-title {
  font-size: 1.875rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.hero-text {
  max-width: 34ch;
  color: var(--on-navy-secondary);
}

.panel {
  width: 100%;
  max-width: 448px;
  margin-inline: auto;
  padding: 28px 24px 40px;
}

.panel .button {
  min-height: 52px;
}

.panel .empty-state {
  padding: 0;
}

.button-group {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button-group > * {
  flex: 1 1 auto;
}

.button-group:empty {
  display: none;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-block: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
}

.divider::before,
.divider::after {
  content: "";
  flex: 1;
  border-top: 1px solid var(--border);
}

.qr-code {
  display: none;
}

.top-bar {
  background: var(--navy);
  color: var(--on-navy);
  --link: var(--on-navy);
}

.top-bar > div,
.report {
  max-width: 1040px;
  margin-inline: auto;
  padding: 8px 16px;
}

.report {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
  padding-block: 16px 48px;
}

.cover {
  position: relative;
  display: grid;
  align-content: end;
  overflow: hidden;
  border-radius: 12px;
  background: var(--navy);
  color: var(--on-navy);
}

.cover:has(img) {
  min-height: min(300px, 56vw);
}

.cover img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover div {
  position: relative;
  padding: 112px 20px 20px;
  background: linear-gradient(transparent, rgb(14 21 29 / 72%) 112px, rgb(14 21 29 / 90%));
}

.cover h1 {
  font-size: clamp(1.375rem, 5vw, 1.875rem);
}

.cover p {
  font-size: clamp(0.875rem, 3vw, 1rem);
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.stats div {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column-reverse;
}

.stats dt {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.stats dd {
  color: var(--tone, inherit);
  font-size: 1.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
}

.finding {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}

.shared-photo {
  max-width: 100%;
  max-height: 80dvh;
  margin-inline: auto;
  border-radius: 8px;
}

.finding-number {
  display: grid;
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

.thumbnails {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(72px, 12vw, 120px), 1fr));
  gap: 8px;
}

.thumbnails img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 1;
  border-radius: 8px;
  background: var(--muted);
  object-fit: cover;
}

.pending-photo {
  position: relative;
  margin: 0;
}

.pending-photo figcaption {
  position: absolute;
  inset: auto 0 4px;
  display: flex;
  justify-content: center;
}

.missing-photo {
  display: grid;
  aspect-ratio: 1;
  place-content: center;
  border-radius: 8px;
  background: var(--muted);
  text-align: center;
}

@media (min-width: 900px) {
  .split {
    grid-template: 1fr / minmax(0, 5fr) minmax(0, 6fr);
  }

  .hero {
    align-content: center;
    padding: 64px clamp(40px, 7vw, 120px);
  }

  .hero-title {
    font-size: 2.5rem;
  }

  .panel {
    align-content: center;
  }

  .report {
    grid-template-columns: minmax(0, 1fr) 300px;
    padding-top: 24px;
  }

  .cover {
    grid-column: 1 / -1;
  }

  .report-actions {
    grid-area: 2 / 2;
    position: sticky;
    top: 16px;
  }

  .qr-code {
    display: grid;
    justify-items: center;
    gap: 12px;
    text-align: center;
  }

  .qr-code svg {
    width: 176px;
    height: 176px;
    border-radius: 12px;
    background: #ffffff;
  }

  .hero .qr-code {
    justify-items: start;
    margin-top: 28px;
    color: var(--on-navy-secondary);
    text-align: left;
  }
}
