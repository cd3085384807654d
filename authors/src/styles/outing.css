.outing-form,
.preview {
  display: grid;
  align-items: start;
  gap: 1rem;
}
.waypoint {
  gap: 0.75rem;
  padding: 0.25rem 0.75rem 0.75rem;
  background: var(--page);
  border-radius: 10px;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  background: var(--river);
  color: var(--onFill);
  border: 2px solid var(--paper);
  border-radius: 50%;
  font:
    600 0.875rem Fraunces,
    serif;
}
.numbered,
.fact,
.tip strong {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
}
.fact .lucide {
  color: var(--river);
}
.tip {
  padding: 0.75rem;
  background: var(--well);
  border-radius: 8px;
  font-size: 0.875rem;
}
.tip strong {
  color: var(--amber);
}

.photo {
  overflow: hidden;
  min-height: 3rem;
  background: var(--well);
  border-radius: 8px;
}
.photo img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.photo:has(.lucide) {
  display: grid;
}
.photo .lucide {
  width: 2.5rem;
  height: 2.5rem;
  margin: auto;
  color: var(--line);
}
.photo.wide {
  aspect-ratio: 2;
}
.photo.hero {
  aspect-ratio: 16 / 9;
}
.tray {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.tile {
  position: relative;
  width: 6rem;
  height: 6rem;
}
.single .tile {
  width: min(20rem, 100%);
  height: 10rem;
}
.tile .photo {
  height: 100%;
}
.tile .icon {
  position: absolute;
  top: 0;
  right: 0;
}
.tile .icon .lucide {
  box-sizing: content-box;
  padding: 0.25rem;
  background: var(--ink);
  color: var(--paper);
  border-radius: 50%;
}
.tray > button {
  border-style: dashed;
  font-size: 0.875rem;
}
button.tile {
  flex-direction: column;
  padding: 0;
}

.map {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  height: 18rem;
  border: 1px solid var(--line);
  border-radius: 8px;
  isolation: isolate;
}
.route .map {
  height: 22rem;
}
.map .canvas {
  position: absolute;
  inset: 0;
}
.route .maplibregl-canvas {
  cursor: crosshair;
}
.maplibregl-marker:not(:has(button)) {
  pointer-events: none;
}
.maplibregl-marker:has(.disc) {
  z-index: 1;
}
.maplibregl-marker button {
  cursor: grab;
}
.zoom {
  position: absolute;
  z-index: 2;
  top: 0.5rem;
  right: 0.5rem;
}
.zoom button.icon {
  background: var(--paper);
  color: var(--ink);
  border-color: var(--line);
  border-radius: 50%;
}
.district,
.route-end {
  color: var(--faded);
  font:
    0.75rem 'IBM Plex Mono',
    monospace;
  white-space: nowrap;
}
.route-end {
  display: block;
  width: 0.875rem;
  height: 0.875rem;
  background: var(--fern);
  border: 2px solid var(--paper);
  border-radius: 50%;
}
.route-end span {
  position: absolute;
  left: 50%;
  padding: 0 0.25rem;
  background: var(--paper);
  border-radius: 4px;
  translate: -50%;
}
.route-end.above span {
  bottom: 1.5rem;
}
.route-end.below span {
  top: 1.5rem;
}
.map-credits {
  position: absolute;
  z-index: 2;
  bottom: 0;
  left: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.5rem;
  padding: 0.125rem 0.5rem;
  background: var(--paper);
  font-size: 0.75rem;
}
.map-credits img {
  height: 1rem;
  vertical-align: middle;
}

@media (min-width: 60rem) {
  .outing-form {
    grid-template-columns: 1fr 1fr;
  }
  /* The map stays in view beside the waypoints. */
  .route {
    position: sticky;
    top: 0.5rem;
    grid-area: 1 / 2 / span 3;
    overflow-y: auto;
    max-height: calc(100vh - 5rem);
    gap: 0.75rem;
  }
  .route .map {
    height: max(18rem, 100vh - 28rem);
  }
  .preview {
    grid-template-columns: repeat(3, 1fr);
  }
}
