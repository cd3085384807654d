// What a browser shows over the app until that has loaded, which takes seconds on a trail.
import {
  ACTIVITY_LABELS,
  APP_NAME,
  cautionsOf,
  distanceText,
  durationText,
  counted,
  layOutPhotos,
  outingPath,
  postNotes,
  postPath,
  shownName,
  timeAgo,
  verdictOf,
  type Author,
  type Outing,
  type Post,
  type Region,
} from '@nature-guide/contract';
import { FIRST_PAGE_STYLE } from './first-page-style';
import { html, styleElement, type Markup } from './markup';

type Tone = 'fern' | 'amber' | 'river';

/** Stands where the app will draw an icon. */
const MARK = html`<span class="mark"></span>`;

const frame = (content: Markup, path = ''): Markup =>
  html`${styleElement(FIRST_PAGE_STYLE)}
    <div id="first-page" data-path="${path}"><div class="column">${content}</div></div>`;

const header = (title: string): Markup =>
  html`<header>
    <a href="/" aria-label="Open ${APP_NAME}">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M19 12H5l7 7M5 12l7-7" /></svg>
    </a>
    <h1>${title}</h1>
  </header>`;

const badge = (tone: Tone, label: string): Markup =>
  html`<span class="badge caption ${tone}">${MARK}${label}</span>`;

const chip = (tone: Tone, label: string): Markup =>
  html`<span class="chip small ${tone}">${MARK}<span class="line">${label}</span></span>`;

const words = (text: string): Markup => html`<p class="words" dir="auto">${text}</p>`;

function byline(author: Author, below?: Markup): Markup {
  const { avatarKind, avatarUrl, role } = author;
  const avatar =
    avatarKind === 'photo'
      ? html`<img class="avatar" src="${avatarUrl}" alt="" fetchpriority="low" />`
      : html`<span class="avatar"></span>`;
  return html`<div class="byline ${!below && 'small'}">
    ${avatar}
    <div class="stack">
      <p class="row">
        <b class="line">${shownName(author)}</b
        >${role === 'naturalist' && badge('fern', 'Naturalist')}
      </p>
      <p class="row">${below}</p>
    </div>
  </div>`;
}

// Pictures carry their own styles, since they outlast the rest by a moment.
const pictures = (style: string, content: Markup[]): Markup =>
  html`<div data-pictures style="display: flex; gap: 2px; overflow: hidden; ${style}">
    ${content}
  </div>`;

const picture = (url: string, description: string | null, color: string): Markup =>
  html`<img
    src="${url}"
    alt="${description}"
    fetchpriority="high"
    style="flex: 1; width: 100%; min-height: 0; object-fit: cover; background: ${color}"
  />`;

function photoGrid({ photos }: Post): Markup | null {
  const layout = layOutPhotos(photos);
  if (!layout) return null;
  const columns = layout.columns.map(
    ({ isLead, tiles }) =>
      html`<div style="display: flex; flex-direction: column; gap: 2px; flex: ${isLead ? 3 : 2}">
        ${tiles.map(({ photo }) =>
          picture(isLead ? photo.cardUrl : photo.thumbUrl, photo.description, photo.color),
        )}
      </div>`,
  );
  return pictures(`aspect-ratio: ${layout.aspectRatio}; border-radius: 8px`, columns);
}

function tags({ outing, species, namingCount, isQuestion }: Post): Markup | null {
  const ownTag = namingCount === 0 && species;
  if (!outing && !ownTag) return null;
  const retired = outing?.status === 'retired' ? 'No longer offered: ' : '';
  return html`<p class="row tags">
    ${outing && chip('river', retired + outing.title)}
    ${ownTag && chip('fern', (isQuestion ? 'Guess: ' : '') + ownTag.commonName)}
  </p>`;
}

function postCard(post: Post, { timeZone }: Region): Markup {
  const now = Date.now();
  const details = [timeAgo(post.createdAt, now), ...postNotes(post, now, timeZone)].join(' · ');
  const state = post.isAnswered ? badge('fern', 'Answered') : badge('amber', 'Open question');
  const below = html`<span class="caption figure faded">${details}</span
    >${post.isQuestion && state}`;
  return html`<div class="card stack post ${post.author.role === 'naturalist' && 'highlighted'}">
    ${byline(post.author, below)} ${words(post.text)} ${photoGrid(post)} ${tags(post)}
    <p class="row counts small figure faded">
      ${counted(post.likeCount, 'like')} · ${counted(post.commentCount, 'comment')}
    </p>
  </div>`;
}

function verdictLine(post: Post): Markup | null {
  const verdict = verdictOf(post);
  if (!verdict) return null;
  const content = post.species
    ? html`${chip('fern', post.species.commonName)}<span class="small">${verdict}</span>`
    : html`${MARK}<b>${verdict}</b>`;
  return html`<p class="row verdict ${post.isDisputed ? 'amber' : 'faded'}">${content}</p>`;
}

function answerPanel(post: Post): Markup | null {
  if (post.namingCount === 0 && !post.isAnswered) return null;
  return html`<div class="card stack ${post.isAnswered && 'highlighted'}">
    ${verdictLine(post)}
    ${[post.answer, post.latestAnswer].map(
      (answer) => answer && html`<div>${byline(answer.author)}${words(answer.text)}</div>`,
    )}
    ${cautionsOf(post).map((caution) => html`<p class="caption faded">${caution}</p>`)}
  </div>`;
}

export const postPage = (post: Post, region: Region): Markup =>
  frame(
    html`${header(post.isQuestion ? 'Question' : 'Post')}
      <div class="scroller stack" tabindex="0">${postCard(post, region)}${answerPanel(post)}</div>`,
    postPath(post.id),
  );

export function outingPage(outing: Outing, { distanceUnit }: Region): Markup {
  const facts = [
    durationText(outing.durationMinutes),
    outing.distanceKm !== null && distanceText(outing.distanceKm * 1000, distanceUnit),
    outing.area,
    ...outing.activities.map((activity) => ACTIVITY_LABELS[activity]),
  ];
  const cover = outing.coverUrl ? [picture(outing.coverUrl, null, 'none')] : [];
  return frame(
    html`${header('Outing')}
      <div class="shape tabs"></div>
      <div class="scroller stack" tabindex="0">
        ${outing.status === 'retired' && html`<p class="banner small amber">No longer offered</p>`}
        <div class="cover">${pictures('aspect-ratio: 16 / 9; border-radius: 12px', cover)}</div>
        <div>
          <h2>${outing.title}</h2>
          <p class="small faded">By ${shownName({ displayName: outing.authorName })}</p>
        </div>
        <p class="row facts small figure">
          ${facts.map(
            (fact) =>
              fact && html`<span class="row"><span class="mark river"></span>${fact}</span>`,
          )}
        </p>
        <div>${words(outing.summary)}</div>
      </div>`,
    outingPath(outing.id),
  );
}

const CARD_SKELETON = html`<div class="card stack">
  <div class="byline"><span class="avatar"></span><span class="shape"></span></div>
  <div class="shape"></div>
  <div class="shape frame"></div>
</div>`;

export const PLAIN_PAGE = frame(
  html`<p class="name"><b>${APP_NAME}</b></p>
    <div class="scroller stack" tabindex="0">
      <noscript>Please turn JavaScript on to use the guide.</noscript>
      ${CARD_SKELETON}${CARD_SKELETON}
    </div>`,
);
