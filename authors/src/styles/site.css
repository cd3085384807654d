/* These build on the stylesheet of the server's pages, which has the palette and the fonts. */
@import 'maplibre-gl/dist/maplibre-gl.css';
@import './layout.css';
@import './controls.css';
@import './outing.css';
