import type * as Wire from '@nature-guide/contract';
import type { AxiosInstance, AxiosRequestConfig, Method } from 'axios';
import type { Clock, OutboxApi, UploadOptions } from '../outbox/ports';
import { transferPhoto } from '../photos/transfer';
import type { PhotoStore } from '../photos/types';
import { ApiError } from './client';
import { learnServerTime } from './serverTime';

export type ReportState = 'open' | 'actioned';

type Cursor = string | null;

/** Ids come from links too, so each is escaped. */
export function path(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(parts, ...ids.map(encodeURIComponent));
}

/** Every call that the app makes to the server. A failure rejects with an ApiError. */
export class Api implements OutboxApi {
  constructor(
    private readonly client: AxiosInstance,
    private readonly device: { photos: Pick<PhotoStore, 'part'>; clock: Clock },
  ) {}

  // Accounts

  startSignIn(): Promise<Wire.SignInChallenge> {
    return this.request('POST', '/auth/start');
  }

  finishSignIn(proof: { idToken?: string; secret: string }): Promise<Wire.SignInResult> {
    return this.request('POST', '/auth/google', { data: proof });
  }

  signOut(): Promise<void> {
    return this.request('POST', '/auth/sign-out');
  }

  getOwnProfile(): Promise<Wire.Profile> {
    return this.get('/me');
  }

  updateOwnProfile(changes: Partial<Wire.Profile>): Promise<Wire.Profile> {
    return this.request('PATCH', '/me', { data: changes });
  }

  deleteAccount(): Promise<void> {
    return this.request('DELETE', '/me');
  }

  getPerson(profileId: string): Promise<Wire.Author> {
    return this.get(path`/profiles/${profileId}`);
  }

  // The catalog

  getConfig(): Promise<Wire.AppConfig> {
    return this.get('/config');
  }

  async getOutings(): Promise<Wire.Outing[]> {
    return (await this.get<Wire.OutingList>('/outings')).outings;
  }

  getOuting(id: string): Promise<Wire.Outing> {
    return this.get(path`/outings/${id}`);
  }

  async getSpecies(): Promise<Wire.SpeciesTag[]> {
    return (await this.get<Wire.SpeciesList>('/species')).species;
  }

  getLastSighting(speciesId: string): Promise<Wire.LastSighting> {
    return this.get(path`/species/${speciesId}/last-seen`);
  }

  getYearList(year: number): Promise<Wire.YearList> {
    return this.get('/me/species', { year });
  }

  async getTaken(): Promise<Wire.TakenOuting[]> {
    return (await this.get<Wire.TakenList>('/taken')).taken;
  }

  sendTakenMark(mark: Wire.NewTakenMark, signal: AbortSignal): Promise<Wire.TakenOuting> {
    return this.request('POST', '/taken', { data: mark, signal });
  }

  // Posts

  getFeed(scope: Wire.FeedScope, cursor: Cursor, limit: number): Promise<Wire.FeedPage> {
    return this.get('/posts', { ...scope, cursor, limit });
  }

  getPost(id: string): Promise<Wire.Post> {
    return this.get(path`/posts/${id}`);
  }

  /** Uploads a photo from the device's photo store, and gives its URL on the server. */
  async uploadPhoto(name: string, options: UploadOptions = {}): Promise<string> {
    const { photos, clock } = this.device;
    const send = (config: AxiosRequestConfig): Promise<Wire.UploadResult> =>
      this.request('POST', '/media', config);
    return transferPhoto(send, await photos.part(name), options, clock);
  }

  sendPost(key: string, post: Wire.NewPost, signal: AbortSignal): Promise<Wire.Post> {
    const headers = { 'Idempotency-Key': key };
    return this.request('POST', '/posts', { data: post, headers, signal });
  }

  deletePost(id: string): Promise<void> {
    return this.request('DELETE', path`/posts/${id}`);
  }

  sendLike(postId: string, like: Wire.LikeWish, signal: AbortSignal): Promise<Wire.LikeResult> {
    return this.request('POST', path`/posts/${postId}/like`, { data: like, signal });
  }

  /** Takes back the post or comment that was sent with this key, whether or not it arrived. */
  withdraw(key: string, signal?: AbortSignal): Promise<void> {
    return this.request('DELETE', path`/submissions/${key}`, { signal });
  }

  // Comments and replies

  getComments(postId: string, from: number, limit: number): Promise<Wire.CommentPage> {
    return this.get(path`/posts/${postId}/comments`, { from, limit });
  }

  getNamings(postId: string): Promise<Wire.NamingList> {
    return this.get(path`/posts/${postId}/namings`);
  }

  countOpenQuestions(): Promise<Wire.OpenQuestions> {
    return this.get('/questions/open');
  }

  sendComment(key: string, comment: Wire.NewComment, signal: AbortSignal): Promise<Wire.Comment> {
    const headers = { 'Idempotency-Key': key };
    return this.request('POST', '/comments', { data: comment, headers, signal });
  }

  deleteComment(id: string): Promise<void> {
    return this.request('DELETE', path`/comments/${id}`);
  }

  getReplies(cursor: Cursor = null): Promise<Wire.ReplyPage> {
    return this.get('/replies', { cursor, by: 'post' });
  }

  /** Every reply, where `getReplies` gives a few of each post's. */
  getNewestReplies(cursor: Cursor): Promise<Wire.ReplyPage> {
    return this.get('/replies', { cursor });
  }

  markRepliesRead(mark: Wire.ReadMark = {}): Promise<Wire.UnreadReplies> {
    return this.request('POST', '/replies/read', { data: mark });
  }

  // Blocks and moderation

  async getBlockedPeople(): Promise<Wire.Author[]> {
    return (await this.get<Wire.ProfileList>('/blocks')).profiles;
  }

  block(profileId: string): Promise<void> {
    return this.request('PUT', path`/blocks/${profileId}`);
  }

  unblock(profileId: string): Promise<void> {
    return this.request('DELETE', path`/blocks/${profileId}`);
  }

  /** Gives an empty answer when the report was taken. */
  report(report: Wire.NewReport): Promise<Wire.ReviewedReport | ''> {
    return this.request('POST', '/reports', { data: report });
  }

  getReports(state: ReportState, cursor: Cursor): Promise<Wire.ReportPage> {
    return this.get('/reports', { state, cursor });
  }

  getQueueCounts(): Promise<Wire.QueueCounts> {
    return this.get('/reports/counts');
  }

  getReportedThread(targetId: string): Promise<Wire.ReportedThread> {
    return this.get(path`/reports/${targetId}/thread`);
  }

  async getModerationUpdates(): Promise<Wire.ModerationUpdate[]> {
    return (await this.get<Wire.ModerationUpdateList>('/me/updates')).updates;
  }

  markModerationUpdatesRead(): Promise<void> {
    return this.request('POST', '/me/updates/read');
  }

  decide(decision: Wire.NewDecision): Promise<void> {
    return this.request('POST', '/reports/decisions', { data: decision });
  }

  async searchPeople(q: string): Promise<Wire.ModeratedProfile[]> {
    return (await this.get<Wire.ModeratedProfileList>('/profiles', { q })).profiles;
  }

  setBadge(profileId: string, naturalist: boolean): Promise<Wire.ModeratedProfile> {
    return this.request('PUT', path`/profiles/${profileId}/badge`, { data: { naturalist } });
  }

  setSuspension(profileId: string, change: Wire.SuspensionChange): Promise<Wire.ModeratedProfile> {
    return this.request('PUT', path`/profiles/${profileId}/suspension`, { data: change });
  }

  private get<Answer>(url: string, params?: object): Promise<Answer> {
    return this.request('GET', url, { params });
  }

  protected async request<Answer>(
    method: Method,
    url: string,
    config?: AxiosRequestConfig,
  ): Promise<Answer> {
    const askedAt = Date.now();
    const { data, status, headers } = await this.client.request<Answer>({ ...config, method, url });
    // An answer that is cut short on its way reaches us as text.
    if (status !== 204 && typeof data !== 'object') throw new ApiError('network');
    // Any other answer may have come out of a cache, with an old date.
    if (headers['cache-control'] === 'no-store') learnServerTime(String(headers.date), askedAt);
    return data;
  }
}
