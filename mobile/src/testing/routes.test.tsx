// Opens every route through the real root layout, with stand-ins for the device and the network.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerTaskAsync } from 'expo-background-task';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { BackHandler } from 'react-native';
import { resetSystem } from '@/lib/photos/testing/system';
import { writeState } from '@/lib/storage/storedState';
import { currentAccount } from '@/runtime/session';
import region from '../../../catalog/region.json';
import { AUTHOR, sampleComment, samplePost } from './records';
import { endProcess } from './session';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@/lib/api/origin', () => ({ API_ORIGIN: 'http://server.test' }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('@/lib/photos/testing/system').fileSystemModule,
);
jest.mock(
  'expo-image-picker',
  () => jest.requireActual('@/lib/photos/testing/system').pickerModule,
);
// The router's test library swaps in Reanimated's mock, which lacks useReducedMotion.
jest.dontMock('react-native-reanimated');
// A list draws no rows until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const APP_FOLDER = path.resolve(__dirname, '../../app');
const NOW = new Date().toISOString();
const HERON = {
  id: 'heron',
  commonName: 'Green Heron',
  scientificName: 'Butorides virescens',
  group: 'bird',
  imageUrl: null,
};
const POST = samplePost(1, { text: 'Who is this by the pond?', commentCount: 1 });
const COMMENT = sampleComment(2, { text: 'A young heron, by its streaks.' });
const WAYPOINT = {
  id: 'pond',
  outingId: 'loop',
  order: 1,
  kind: 'nature',
  name: 'Heron pond',
  description: 'Look along the far bank.',
  tips: null,
  lat: 45.475,
  lng: -122.655,
  photoUrls: [],
  eventStart: null,
  eventEnd: null,
};
const OUTING = {
  id: 'loop',
  title: 'Sample marsh loop',
  summary: 'A level walk around the marsh.',
  authorName: AUTHOR.displayName,
  credit: null,
  coverUrl: '/loop.jpg',
  durationMinutes: 45,
  durationBucket: 'lt1h',
  area: 'Westside',
  activities: ['walking'],
  distanceKm: 2,
  startLat: 45.47,
  startLng: -122.66,
  routeLine: [
    [45.47, -122.66],
    [45.48, -122.65],
  ],
  status: 'published',
  publishedAt: NOW,
  species: [HERON],
  waypoints: [WAYPOINT],
};

const ANSWERS = {
  '/config': {
    region,
    publicUrl: 'http://server.test',
    signIn: {
      clientId: 'client',
      authorizationEndpoint: 'http://server.test/authorize',
      redirectUri: 'http://server.test/auth/callback',
    },
    mapboxToken: null,
    authorSiteUrl: '/authors',
    isDemo: false,
  },
  '/posts': { posts: [POST], nextCursor: null },
  '/posts/post-1': POST,
  '/posts/post-1/comments': { comments: [COMMENT], nextCursor: null },
  '/replies': {
    replies: [
      {
        comment: COMMENT,
        post: { id: POST.id, text: POST.text, thumbUrl: null, isMine: true },
        unread: false,
      },
    ],
    unreadCount: 0,
    nextCursor: null,
  },
  '/replies/read': { unreadCount: 0 },
  '/outings': { outings: [OUTING] },
  [`/profiles/${AUTHOR.id}`]: AUTHOR,
  '/species/heron/last-seen': { seenOn: '2024-05-02' },
  '/me/species': {
    years: [],
    species: [HERON, { id: 'oakmoss', commonName: 'Oakmoss', group: 'fungus' }].map((species) => ({
      ...species,
      firstSeenOn: '2024-05-02',
      postId: POST.id,
    })),
  },
  '/species': { species: [HERON] },
  '/taken': { taken: [] },
  '/blocks': { profiles: [AUTHOR] },
  '/reports': { items: [], nextCursor: null },
};

const ROUTES = [
  { file: '(tabs)/index.tsx', url: '/', texts: ['Questions', POST.text] },
  { file: '(tabs)/explore.tsx', url: '/explore', texts: [OUTING.title] },
  { file: '(tabs)/profile.tsx', url: '/profile', texts: ['Sample moderator', 'My posts'] },
  { file: '+not-found.tsx', url: '/nowhere', texts: ['This path leads nowhere'] },
  { file: 'avatar.tsx', url: '/avatar', texts: ['Edit profile', 'Use my photo'] },
  { file: 'compose.tsx', url: '/compose', texts: ['New post', 'Take photo'] },
  { file: 'inbox.tsx', url: '/inbox', texts: ['Replies', COMMENT.text] },
  { file: 'moderation.tsx', url: '/moderation', texts: ['Nothing to review'] },
  { file: 'outing/[id]/index.tsx', url: '/outing/loop', texts: [OUTING.title, OUTING.summary] },
  {
    file: 'outing/[id]/guide.tsx',
    url: '/outing/loop/guide',
    texts: [OUTING.title, WAYPOINT.name, 'Finish'],
  },
  {
    file: 'outing/[id]/waypoint/[waypointId].tsx',
    url: '/outing/loop/waypoint/pond',
    texts: [OUTING.title, WAYPOINT.description, 'Directions'],
  },
  { file: 'person/[id].tsx', url: `/person/${AUTHOR.id}`, texts: [AUTHOR.displayName, POST.text] },
  { file: 'post/[id].tsx', url: '/post/post-1', texts: [POST.text, COMMENT.text] },
  { file: 'settings/index.tsx', url: '/settings', texts: ['Delete account'] },
  {
    file: 'settings/blocked.tsx',
    url: '/settings/blocked',
    texts: [AUTHOR.displayName, 'Unblock'],
  },
  {
    file: 'sightings/[speciesId].tsx',
    url: '/sightings/heron',
    texts: [HERON.scientificName, 'Birds · Last seen May 2, 2024', OUTING.title, POST.text],
  },
  { file: 'signed-in.tsx', url: '/signed-in', endsAt: '/welcome', texts: ['Browse as guest'] },
  { file: 'welcome.tsx', url: '/welcome', texts: ['Browse as guest'] },
  {
    file: 'year.tsx',
    url: '/year',
    texts: ['My year: 2 species', HERON.commonName, 'Fungi and lichens · 1', 'May 2'],
  },
];

// Loaded here, outside any test's time limit, since a cold cache takes minutes to compile the app.
const routeModules = getMockContext(APP_FOLDER);
for (const file of routeModules.keys()) routeModules(file);

class SilentSocket {
  send() {}
  close() {}
}

beforeAll(() => {
  Object.assign(globalThis, { WebSocket: SilentSocket });
  axios.defaults.adapter = async (config) => {
    const data = ANSWERS[config.url];
    if (!data) throw new Error(`No answer is set for ${config.url}`);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
});

beforeEach(async () => {
  resetSystem();
  await AsyncStorage.clear();
  await writeState(AsyncStorage, 'session', {
    hasSeenWelcome: true,
    token: 'token',
    profile: {
      ...AUTHOR,
      id: 'me',
      displayName: 'Sample moderator',
      role: 'moderator',
      createdAt: NOW,
    },
  });
});

afterEach(async () => {
  await cleanupAsync();
  await endProcess();
});

it('lists every route file', () => {
  const files = routeModules
    .keys()
    .filter((file) => !/\/(_layout\.tsx|\+native-intent\.ts)$/.test(file));
  expect(ROUTES.map(({ file }) => `./${file}`).sort()).toEqual(files.sort());
});

async function open(url) {
  const app = renderRouter(APP_FOLDER, { initialUrl: url });
  // renderRouter fakes the clock, so these waits do not depend on the machine's speed.
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

it.each(ROUTES)('renders $url', async ({ url, endsAt = url, texts }) => {
  const app = await open(url);

  expect(app.getPathname()).toBe(endsAt);
  // A card hides its text from screen readers, which get it from the card's link.
  for (const text of texts)
    expect(
      screen.getAllByText(text, { includeHiddenElements: text === POST.text })[0],
    ).toBeOnTheScreen();
});

it("asks before the phone's own Back drops a name that was typed", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const app = await open('/avatar');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Another name');
  // Android asks the newest listener first, and stops at the one that takes the press.
  await act(async () => [...listeners].reverse().some((listener) => listener()));

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/avatar');
});

it('keeps the screen awake in Guided Mode, and takes no swipe on the map for Back', async () => {
  useKeepAwake.mockClear();
  await open('/outing/loop/guide');
  expect(useKeepAwake).toHaveBeenCalled();
  const screens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  expect(screens.at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

it('opens the comment of a tapped notification, from a cold start and while running', async () => {
  const tapOn = (sequence) => ({
    notification: { request: { content: { data: { path: `/post/post-1?comment=${sequence}` } } } },
  });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(2));
  const app = await open('/');
  expect(app.getPathnameWithParams()).toBe('/post/post-1?comment=2');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => listener(tapOn(3)));
  expect(app.getPathnameWithParams()).toBe('/post/post-1?comment=3');
});

it.each(['/inbox', '/post/post-1'])('counts the replies at %s as seen', async (url) => {
  await AsyncStorage.setItem('saved/me/reply-notifications', '{"isOn":true}');
  await open(url);
  const { seen } = currentAccount().notifications.store.getState();
  expect(seen).toEqual([{ postId: POST.id, through: COMMENT.sequence }]);
});

it('schedules the task at launch, and asks for leave to notify only at the switch', async () => {
  await open('/settings');
  expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  const flip = (checked) =>
    act(async () => fireEvent.press(screen.getByRole('switch', { checked })));
  await flip(false);
  await flip(true);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await flip(false);
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { includeHiddenElements: true })).not.toBeChecked();
});
