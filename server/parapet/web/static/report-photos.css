/* A report's photos, its cover picture and the photo viewer. */

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(240px, 40%)), 1fr));
  gap: 12px 8px;
}

.photo {
  position: relative;
}

.photo figcaption {
  margin-top: 6px;
}

.photo figcaption .badge,
.cover-picture .badge {
  position: absolute;
  top: 8px;
  left: 8px;
}

.photo-frame,
.cover-picture {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: var(--muted);
  container-type: size;
}

.photo-frame {
  aspect-ratio: 4 / 3;
  border-radius: 8px;
}

.photo-frame[href] {
  cursor: zoom-in;
}

.photo-frame > .badge {
  position: relative;
}

.cover-picture {
  height: clamp(170px, 22vw, 260px);
}

.photo-frame img,
.photo-overlay,
.cover-picture img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}

.cover-picture img {
  object-fit: cover;
}

img:is(.rotation-90, .rotation-270) {
  width: 100cqh;
  height: 100cqw;
}

.rotation-90 {
  rotate: 90deg;
}

.rotation-180 {
  rotate: 180deg;
}

.rotation-270 {
  rotate: 270deg;
}

.photo-overlay {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.photo-overlay text {
  font-weight: 700;
  paint-order: stroke;
  stroke: #16222f;
  stroke-width: 4;
}

.region-halo {
  stroke: #ffffff;
  stroke-width: 12;
}

.region {
  stroke: #6d28d9;
}

html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer {
  --link: var(--on-navy);
  --link-tint: rgb(14 21 29 / 60%);
  --muted: transparent;
  --text-secondary: var(--on-navy-secondary);
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 0;
  border: 0;
  background: #0e151d;
  color: var(--on-navy);
}

.viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}

.viewer > header {
  padding: 4px 8px 4px 16px;
}

.viewer-position {
  flex: 1;
  font-weight: 600;
}

.viewer .photo {
  display: grid;
  grid-template: minmax(50%, 1fr) auto / minmax(0, 1fr);
  height: 100%;
  touch-action: pan-y pinch-zoom;
}

.viewer .photo-frame {
  aspect-ratio: auto;
  border-radius: 0;
}

.viewer figcaption {
  margin: 0;
  padding: 12px 16px 20px;
  overflow-y: auto;
  text-align: center;
}

.viewer-step {
  position: absolute;
  top: calc(50% - 24px);
  width: 48px;
  padding: 0;
  border-radius: 50%;
}

.viewer-step[data-step="-1"] {
  left: 8px;
}

.viewer-step[data-step="1"] {
  right: 8px;
}

.viewer-step[aria-disabled="true"] {
  opacity: 0.25;
  cursor: default;
}
