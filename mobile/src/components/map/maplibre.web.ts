import { version } from 'maplibre-gl/package.json';

export type MapLibre = typeof import('maplibre-gl');

let loading: Promise<MapLibre> | undefined;

async function load(): Promise<MapLibre> {
  // metro.config.js puts the worker there. Fetching it first fails where a worker would only hang.
  const workerUrl = `/maplibre/worker-${version}.mjs`;
  const [maplibre, worker] = await Promise.all([import('maplibre-gl'), fetch(workerUrl)]);
  if (!worker.ok) throw new Error(`${workerUrl} answered ${worker.status}`);
  await worker.blob();
  maplibre.setWorkerUrl(workerUrl);
  // Keeps the worker running, so that a map opened later needs no network.
  maplibre.prewarm();
  return maplibre;
}

/** MapLibre is larger than the rest of the app, so it loads apart from it, and only once. */
export function loadMapLibre(): Promise<MapLibre> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
