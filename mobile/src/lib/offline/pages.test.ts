import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { choosePage, PATIENCE_MS } from './pages';

const PAGE = '<script src="/_expo/static/js/web/entry-new.js" defer></script>';
const answer = (text, status?) => async () => new Response(text, { status });
const fail = () => Promise.reject(new TypeError('Failed to fetch'));
const hang = () => new Promise(() => undefined);
const stall = answer(new ReadableStream());

const start = (sources) =>
  choosePage({
    fetchPage: answer(PAGE),
    fetchFile: answer('start()'),
    readShell: answer('shell'),
    ...sources,
  }).then((page) => page.text());

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers());

it.each([200, 404])("opens the server's page when it answers %i", async (status) => {
  expect(await start({ fetchPage: answer(PAGE, status) })).toBe(PAGE);
});

it.each([
  ['there is no signal', { fetchPage: fail }],
  ['a proxy says that the server is down', { fetchPage: answer('Bad gateway', 502) }],
  ["a new release's code is cut off", { fetchFile: fail }],
  ["a new release's code is not on every server yet", { fetchFile: answer('', 404) }],
])('opens the stored release at once when %s', async (_case, sources) => {
  expect(await start(sources)).toBe('shell');
});

it.each([
  ['the page', { fetchPage: hang }],
  ["a new release's code", { fetchFile: stall }],
])('opens the stored release when %s takes too long', async (_case, sources) => {
  const starting = start(sources);
  await vi.advanceTimersByTimeAsync(PATIENCE_MS);
  expect(await starting).toBe('shell');
});

it('shows what the server says when the browser has dropped the stored release', async () => {
  const sources = { fetchPage: answer('Back soon', 503), readShell: async () => undefined };
  expect(await start(sources)).toBe('Back soon');
});
