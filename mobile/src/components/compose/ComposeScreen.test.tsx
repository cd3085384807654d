import type { Profile } from '@nature-guide/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { Image } from 'expo-image';
import { Linking, Platform } from 'react-native';
import { AccountScope } from '@/components/shared/AccountScope';
import { useCommentDraft } from '@/hooks/useDraft';
import { usePendingLike } from '@/hooks/useOutbox';
import { queryKeys } from '@/lib/api/queryKeys';
import type { PostItem } from '@/lib/outbox';
import { photoFiles } from '@/lib/photos/files';
import { photoPicker } from '@/lib/photos/picker';
import { loadReduced, offer, pickerModule, resetSystem, system } from '@/lib/photos/testing/system';
import { device } from '@/runtime/device';
import { recoverPhotos } from '@/runtime/photoIntake';
import { changeSession, currentAccount, openStoredAccount } from '@/runtime/session';
import { openEdit } from '@/runtime/writing';
import { useConnectivity } from '@/store/connectivity';
import { useToast } from '@/store/toast';
import { endProcess } from '@/testing/session';
import { goBack } from '@/utils/navigation';
import { ComposeScreen } from './ComposeScreen';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('@/lib/photos/testing/system').fileSystemModule,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/lib/photos/testing/system').manipulatorModule,
);
jest.mock(
  'expo-image-picker',
  () => jest.requireActual('@/lib/photos/testing/system').pickerModule,
);
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));
jest.mock('@/utils/navigation');

const signInAs = (id: string | null) =>
  act(() => changeSession({ profile: id ? ({ id } as Profile) : null }));
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Post text'), text));
const queued = () =>
  currentAccount()
    .pending.getState()
    .pending.map(({ item }) => item as PostItem);

async function openComposer(editKey?: string) {
  currentAccount().queryClient.setDefaultOptions({ queries: { enabled: false } });
  render(
    <AccountScope>
      <ComposeScreen editKey={editKey} />
    </AccountScope>,
  );
  await screen.findByLabelText('Post text');
  await act(async () => undefined);
}

async function killApp() {
  await cleanupAsync();
  await endProcess();
  await (await openStoredAccount(device)).outbox.idle();
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetSystem();
  jest.spyOn(Image, 'loadAsync').mockImplementation(loadReduced);
  await AsyncStorage.clear();
  await openStoredAccount(device);
  await signInAs('rin');
});
afterEach(async () => {
  await cleanupAsync();
  await endProcess();
});

describe('the composer', () => {
  it('queues the post with its photo, closes, and starts the next one blank', async () => {
    await openComposer();
    offer('shot.jpg');
    await press('Take photo');
    await type('Is this a heron?');
    await act(async () => fireEvent.press(screen.getByRole('switch', { name: /question/ })));
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    await press('Post');

    expect(goBack).toHaveBeenCalledTimes(1);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(queued()).toMatchObject([
      { content: { text: 'Is this a heron?', isQuestion: true, photos: [{ width: 2048 }] } },
    ]);
    expect(await photoFiles.names()).toEqual([queued()[0].content.photos[0].name]);
    await killApp();
    await openComposer();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
  });

  it('keeps the draft when Android kills the app in the picker, and takes the photo at start-up', async () => {
    await openComposer();
    await type('Half written');
    await press('Take photo');
    await killApp();
    offer('shot.jpg');
    system.pickedWhileDead = system.picked.splice(0);
    await recoverPhotos(currentAccount(), photoPicker);
    expect(useToast.getState().toast?.message).toContain('the post you were writing');
    await killApp();
    await openComposer();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Half written');
    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });

  it('asks the library for as many photos as fit, and never for "no limit"', async () => {
    await openComposer();
    offer('1.jpg');
    await press('Library');
    ['2.jpg', '3.jpg', '4.jpg'].forEach((name) => offer(name));
    await press('Library');
    await press('Library');
    expect(pickerModule.launchImageLibraryAsync.mock.calls).toMatchObject([
      [{ selectionLimit: 4 }],
      [{ selectionLimit: 3 }],
    ]);
    expect(screen.getByText(/at most 4 photos/)).toBeOnTheScreen();

    await press('Remove photo 2');
    expect(await photoFiles.names()).toHaveLength(3);
  });

  it.each([
    ['camera', 'Take photo', 'Library'],
    ['library', 'Library', 'Take photo'],
  ] as const)(
    'disables a refused %s until Settings has been visited, and then asks again',
    async (source, label, other) => {
      const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
      await openComposer();
      system.allows = false;
      await press(label);
      expect(screen.getByRole('button', { name: label })).toBeDisabled();
      expect(screen.getByRole('button', { name: other })).toBeEnabled();

      await press('Open Settings');
      expect(openSettings).toHaveBeenCalled();
      await act(async () => useConnectivity.setState({ isForeground: false }));
      system.allows = true;
      await act(async () => useConnectivity.setState({ isForeground: true }));
      offer('shot.jpg');
      await press(label);
      expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
    },
  );

  it('edits a queued post and leaves the draft of a new one alone', async () => {
    await openComposer();
    await type('Herron');
    await press('Post');
    screen.unmount();
    await openComposer();
    await type('Another');
    screen.unmount();

    await openEdit(currentAccount(), queued()[0]);
    await openComposer(queued()[0].key);
    await type('Heron');
    await killApp();
    await openComposer(queued()[0].key);
    await press('Save and send');
    expect(queued()).toMatchObject([{ edition: 1, content: { text: 'Heron' } }]);
    screen.unmount();
    await openComposer();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Another');
  });

  it("takes an earlier day from the system's calendar", async () => {
    const region = { timeZone: 'America/Los_Angeles' };
    currentAccount().queryClient.setQueryData(queryKeys.config, { region });
    await openComposer();
    await press('Seen today');
    await press('Another day');
    const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => onValueChange({}, new Date(2025, 4, 2, 23, 30)));
    if (Platform.OS === 'ios') await press('Done');
    expect(screen.getByRole('button', { name: 'Seen May 2, 2025' })).toBeOnTheScreen();
  });

  it('shows a draft only to its own account', async () => {
    await openComposer();
    await type('Mine');
    await signInAs('sam');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
    await signInAs('rin');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('Mine');
  });
});

describe('a comment draft', () => {
  const open = async (postId: string) => {
    const hook = renderHook(() => useCommentDraft(postId));
    await act(async () => undefined);
    return hook;
  };

  it('survives leaving the screen and the app, for its own post', async () => {
    const { result } = await open('first');
    await act(async () => result.current.change(() => ({ text: 'A raccoon' })));
    await killApp();
    expect((await open('second')).result.current.content.text).toBe('');
    expect((await open('first')).result.current.content.text).toBe('A raccoon');
  });

  it('follows a guest into the account, and no further', async () => {
    await signInAs(null);
    const { result } = await open('first');
    await act(async () => result.current.change(() => ({ text: 'A raccoon' })));
    await signInAs('rin');
    await waitFor(() => expect(result.current.content.text).toBe('A raccoon'));
    await signInAs('sam');
    expect(result.current.content.text).toBe('');
  });
});

it('shows a like at once, and renders only its own post', async () => {
  const renderOther = jest.fn(() => usePendingLike('second'));
  renderHook(renderOther);
  const { result } = renderHook(() => usePendingLike('first'));
  act(() => currentAccount().outbox.setLiked('first', true));
  expect(result.current).toBe(true);
  await act(async () => undefined);
  expect(renderOther).toHaveBeenCalledTimes(1);
});
