/*
 * Without a GPU, Chromium skips the part of a WebGL canvas that an opaque element covers, but mirrors it vertically,
 * so a bottom sheet blanks the top of the map. A canvas that is not axis-aligned is always drawn whole.
 */
.maplibregl-canvas {
  transform: rotate(0.001deg);
}
