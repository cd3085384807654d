import logo from '@iconify-icons/logos/mapbox';

/** Mapbox asks for its logo on every map that shows its tiles. Its phone SDK draws one itself. */
export function mapboxLogoUrl(color: string): string {
  const body = logo.body.replaceAll(/fill="[^"]*"/g, `fill="${color}"`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.width} ${logo.height}">${body}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
