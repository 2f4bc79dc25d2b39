/* The site's project table, and the lists and photo grid of a project. */

.key-figures.site-figures {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
}

.site-figures + .report-columns {
  margin-top: 8px;
}

.search.project-search {
  max-width: none;
}

.project-table th {
  padding: 0;
}

.project-table th a {
  display: block;
  padding: 12px 16px;
  color: inherit;
  font-size: 0.875rem;
}

.project-table [aria-sort] a::after {
  content: " ↓" / "";
}

.project-table [aria-sort="ascending"] a::after {
  content: " ↑" / "";
}

.project-table .badge {
  vertical-align: middle;
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 72px;
  height: 52px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--muted);
  color: var(--text-secondary);
  container-type: size;
}

.thumbnail img {
  position: absolute;
  top: 50%;
  left: 50%;
  object-fit: cover;
  translate: -50% -50%;
}

.thumbnail :is(.rotation-0, .rotation-180) {
  width: 100%;
  height: 100%;
}

.link-list {
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.link-list li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  scroll-margin-block: 80px;
}

.link-list li + li {
  border-top: 1px solid var(--border);
}

.link-list li > div {
  flex: 1;
}

.link-list li:hover,
.link-list li:target {
  background: var(--link-tint);
}

.more-link {
  margin-block: -12px;
  padding-block: 12px;
  font-size: 0.9375rem;
}

.photos.photo-grid {
  grid-template-columns: repeat(auto-fill, minmax(clamp(130px, 40vw, 210px), 1fr));
}

.photo-grid .photo-frame + figcaption p {
  font-size: 0.8125rem;
}

.report-aside.project-aside {
  position: static;
  align-self: start;
  gap: 24px;
  min-height: 0;
}

.report-aside.project-aside .report-section > h2 {
  position: static;
  clip-path: none;
}

@media (max-width: 899px) {
  .key-figures.site-figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px;
  }

  .key-figures.site-figures dd {
    font-size: 1.125rem;
  }

  .project-photos {
    order: 1;
  }
}

@media (max-width: 700px) {
  /* The headings stay, as the sort control. */
  .project-table thead,
  .project-table thead tr {
    display: flex;
    flex-wrap: wrap;
    width: 100%;
  }

  .project-table thead tr::before {
    content: "Sort by";
    padding: 12px 8px;
    color: var(--text-secondary);
    font-size: 0.8125rem;
  }

  .project-table thead {
    padding-inline: 8px;
    border-bottom: 1px solid var(--border);
  }

  .project-table th a {
    padding-inline: 8px;
    color: var(--link);
    font-size: 0.8125rem;
  }

  .chips .chip {
    flex: none;
    padding-inline: 14px;
  }

  /* The viewer shows the position. */
  .photo-grid .caption {
    display: none;
  }

  .project-table [data-prefix]::before {
    content: attr(data-prefix);
  }
}
