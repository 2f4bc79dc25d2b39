/* The frame of the signed-in site: header, page heading and footer. */

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.site-header > div,
.site-main,
.site-footer {
  max-width: 1240px;
  margin-inline: auto;
  padding-inline: clamp(16px, 3vw, 28px);
}

.site-header > div {
  display: flex;
  align-items: center;
  gap: 0 12px;
  min-height: 68px;
}

.site-brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: 44px;
  color: var(--text);
  font-size: 1.0625rem;
}

.site-brand span,
.account-button span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.site-navigation {
  display: flex;
  flex: none;
}

.site-navigation a {
  padding: 12px;
  color: var(--text-secondary);
  font-weight: 400;
}

.site-navigation [aria-current] {
  color: var(--link);
  font-weight: 600;
}

.account-button {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 44px;
  min-height: 44px;
  margin-left: auto;
  padding: 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  cursor: pointer;
}

.account-button:active {
  opacity: 0.7;
}

.account-menu {
  inset: 62px max(16px, 50% - 592px) auto auto;
  width: 270px;
  padding: 4px;
  color: inherit;
  box-shadow: 0 8px 24px rgb(14 21 29 / 16%);
}

.account-menu p {
  padding: 12px;
}

.account-menu .button {
  justify-content: start;
  width: 100%;
}

.site-main {
  padding-block: 20px 48px;
}

.site-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 8px;
  min-height: 48px;
}

.site-heading > * {
  flex: 1 1 auto;
}

.site-heading > :first-child {
  flex-grow: 1000;
}

.site-footer {
  padding-bottom: 40px;
}

.site-footer > * {
  max-width: 720px;
}

.site-form {
  max-width: 560px;
}

@media (max-width: 700px) {
  .site-header > div {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    padding-top: 8px;
  }

  .site-navigation {
    grid-area: 2 / span 2;
    margin-left: -12px;
  }

  .account-button > :first-child {
    display: none;
  }
}
