import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { writeState } from '@/lib/storage/storedState';
import { AUTHOR, sampleComment } from '@/testing/records';
import { endProcess } from '@/testing/session';
import '../../entry';
import { main } from '../../package.json';
import { device } from './device';
import { currentAccount, forgetAccount, openStoredAccount } from './session';

jest.mock('expo-router/entry', () => ({}));
jest.mock('@/lib/api/origin', () => ({ API_ORIGIN: 'http://server.test' }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('@/lib/photos/testing/system').fileSystemModule,
);

afterEach(endProcess);

it('is defined by the entry, and with no screen raises a notification that later goes', async () => {
  jest.useFakeTimers();
  expect(main).toBe('entry.ts');
  const [[, runTask]] = defineTask.mock.calls;
  await writeState(AsyncStorage, 'session', { token: 'token', profile: { ...AUTHOR, id: 'me' } });
  await (await openStoredAccount(device)).notifications.turnOn();
  await endProcess();
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === 'android' ? ['replies'] : []);

  axios.defaults.adapter = () => Promise.reject(new Error('No signal'));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  await endProcess();

  const comment = sampleComment(2, { createdAt: new Date(Date.now() + 1).toISOString() });
  const replies = [{ comment, post: { isMine: true }, unread: true }];
  axios.defaults.adapter = async (config) => ({
    data: { replies },
    status: 200,
    headers: {},
    config,
  });
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  const [[request], ...others] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(others).toEqual([]);
  expect(request).toMatchObject({
    identifier: comment.id,
    content: { body: comment.text, data: { path: `/post/${comment.postId}?comment=2` } },
    trigger: { channelId: 'replies' },
  });

  const another = { identifier: 'another', content: { data: { postId: 'another' } } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request },
    { request: another },
  ]);
  await currentAccount().notifications.markSeen(comment.postId, comment.sequence);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[comment.id]]);
  await forgetAccount(currentAccount(), 'You are signed out');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
