import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { PACKAGED } from './paths';
import { readSettings, readStorageSettings } from './settings';

const required = {
  DATA_DIR: 'some/data',
  PUBLIC_URL: 'https://nature.example.org/',
  GOOGLE_CLIENT_ID: 'client',
};
const fingerprint = Array(32).fill('ab').join(':');

describe('settings', () => {
  it('have safe defaults', () => {
    expect(readSettings(required)).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      dataDir: resolve('some/data'),
      publicUrl: 'https://nature.example.org',
      oidcIssuer: 'https://accounts.google.com',
      databaseUrl: null,
      trustProxy: ['127.0.0.1', '::1'],
      isDemo: false,
    });
  });

  it('name every missing variable at once', () => {
    expect(() => readSettings({ PUBLIC_URL: ' ' })).toThrow(
      /DATA_DIR is not set.*PUBLIC_URL is not set.*GOOGLE_CLIENT_ID is not set/s,
    );
  });

  it('need only DATA_DIR for the maintenance commands', () => {
    expect(readStorageSettings({ DATA_DIR: 'data' }).region.timeZone).toBe('America/Los_Angeles');
  });

  it('take values as a settings file leaves them', () => {
    const settings = readSettings({
      ...required,
      PORT: '9000\r',
      MAPBOX_TOKEN: '',
      LOG_LEVEL: 'WARN',
      TRUST_PROXY: 'loopback, 10.0.0.0/8',
      ANDROID_PACKAGE: 'org.example.guide',
      ANDROID_CERT_SHA256: fingerprint,
    });
    expect(settings).toMatchObject({
      port: 9000,
      mapboxToken: null,
      mapboxPhoneToken: null,
      logLevel: 'warn',
      trustProxy: ['loopback', '10.0.0.0/8'],
      androidApp: { fingerprints: [fingerprint.toUpperCase()] },
    });
  });

  it.each([
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'nature.example.org'],
    ['PUBLIC_URL', 'http://nature.example.org'],
    ['PUBLIC_URL', 'https://example.org/nature'],
    ['OIDC_ISSUER', 'http://issuer.example.org'],
    ['OIDC_ISSUER', 'http://127.0.0.1.example.org'],
    ['DATABASE_URL', 'mysql://localhost/guide'],
    ['DATABASE_URL', 'postgres://guide:pass#word@localhost/guide'],
    ['MAPBOX_TOKEN', 'sk.secret'],
    ['MAPBOX_PHONE_TOKEN', 'sk.secret'],
    ['AUTHOR_SITE_URL', 'javascript:alert(1)'],
    ['CONTACT_EMAIL', 'nobody'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', 'none, 10.0.0.1'],
    ['APPLE_APP_ID', 'org.example.guide'],
    ['ANDROID_PACKAGE', 'org.example.guide'],
  ])('refuse %s=%s', (name, value) => {
    expect(() => readSettings({ ...required, [name]: value })).toThrow(name);
  });

  it("take the address of PostgreSQL's local socket", () => {
    const DATABASE_URL = 'postgres://guide@/guide?host=/var/run/postgresql';
    expect(readSettings({ ...required, DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
  });

  it('never repeat a secret in a message', () => {
    const secrets = { MAPBOX_TOKEN: 'sk.hunter2', DATABASE_URL: 'pg://me:hunter2@db' };
    expect(() => readSettings({ ...required, ...secrets })).toThrow(/^(?!.*hunter2)/s);
  });
});

it("gives phones the web's Mapbox token, unless they have their own", () => {
  const read = (MAPBOX_PHONE_TOKEN) =>
    readSettings({ ...required, MAPBOX_TOKEN: 'pk.web', MAPBOX_PHONE_TOKEN });
  expect(read('')).toMatchObject({ mapboxToken: 'pk.web', mapboxPhoneToken: 'pk.web' });
  expect(read('pk.phone')).toMatchObject({ mapboxToken: 'pk.web', mapboxPhoneToken: 'pk.phone' });
});

describe('a region file', () => {
  const folder = mkdtempSync(join(tmpdir(), 'region-'));
  const packaged = JSON.parse(readFileSync(PACKAGED.region, 'utf8'));
  const read = (content) => {
    const REGION_FILE = join(folder, 'region.json');
    writeFileSync(REGION_FILE, content);
    return readSettings({ ...required, REGION_FILE }).region;
  };
  afterAll(() => rmSync(folder, { recursive: true }));

  it('may have a byte-order mark and CRLF', () => {
    const text = JSON.stringify({ ...packaged, name: 'Elsewhere' }, null, 2);
    expect(read(`\ufeff${text.replaceAll('\n', '\r\n')}`).name).toBe('Elsewhere');
  });

  it('measures in kilometers unless it names a unit', () => {
    const unitOf = (distanceUnit) =>
      read(JSON.stringify({ ...packaged, distanceUnit })).distanceUnit;
    expect([undefined, 'miles'].map(unitOf)).toEqual(['kilometers', 'miles']);
  });

  it.each([
    [{ timeZone: 'Pacific' }, 'timeZone'],
    [{ distanceUnit: 'leagues' }, /distanceUnit.*miles.*kilometers/],
    [{ bounds: { south: -123, west: 45, north: -122, east: 46 } }, 'bounds'],
    [{ districts: [] }, 'at least one'],
    [{ districts: [{ name: 'Far', lat: 0, lng: 0 }] }, 'Far lies outside'],
    [{ districts: [{ name: 'Vague' }] }, 'districts.0.lat'],
  ])('with %j is refused', (change, cause) => {
    expect(() => read(JSON.stringify({ ...packaged, ...change }))).toThrow(cause);
  });

  it('that is no JSON is refused by name', () => {
    expect(() => read('name: Elsewhere')).toThrow('region.json cannot be used');
  });
});
