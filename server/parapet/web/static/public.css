/* Layout of the sign-in, signed-out link, account deletion and error pages. */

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

.panel.prose {
  max-width: 680px;
}

.prose h2 {
  margin-top: 12px;
}

.prose ul {
  display: grid;
  gap: 10px;
  margin: 0;
  padding-left: 20px;
  list-style: disc;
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

@media (min-width: 900px) {
  .split {
    grid-template: 1fr / minmax(0, 5fr) minmax(0, 6fr);
  }

  .hero {
    align-content: center;
    padding: 64px clamp(40px, 7vw, 120px);
  }

  .hero:has(+ .prose) {
    position: sticky;
    top: 0;
    height: 100dvh;
  }

  .hero-title {
    font-size: 2.5rem;
  }

  .panel {
    align-content: center;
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

/* A desktop computer has no app, so signing in is the main action of a report link. */
@media (min-width: 900px) and (pointer: fine) {
  .link-sign-in > .button.primary {
    background: var(--link-tint);
    color: var(--link);
  }

  .link-sign-in form .button:not(.plain) {
    background: var(--primary);
    color: #ffffff;
  }
}
