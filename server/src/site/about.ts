import {
  APP_NAME,
  AUTHOR_PAGES,
  EATING_CAUTION,
  LIMITS,
  SERVER_PAGES,
} from '@nature-guide/contract';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';
import { html, type Markup } from './markup';
import { sendPage, type Page } from './page';
import { UNLISTED } from './unlisted';

type PageName = keyof typeof SERVER_PAGES;

const section = (heading: string, content: Markup | string): Markup =>
  html`<section>
    <h2>${heading}</h2>
    ${typeof content === 'string' ? html`<p>${content}</p>` : content}
  </section>`;

const list = (items: string[]): Markup =>
  html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;

const lead = (text: string): Markup => html`<p class="lead">${text}</p>`;

function writeToUs({ contactEmail }: Settings): Markup {
  return contactEmail
    ? html`<p>Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>`
    : html`<p>This guide lists no address yet. Ask the organisation that sent you here.</p>`;
}

function rules({ region }: Settings): Markup[] {
  return [
    lead(`The stream is for everyone who goes outside in ${region.name}, children included.`),
    section('Be kind', 'Every question is a good one. Answer it as you would on the trail.'),
    section(
      'No abuse',
      html`<p>
        There is no tolerance here for abusive people or objectionable content. Harassment,
        bullying, hate, threats, sexual content, cruelty and passing as someone else are forbidden.
        So is anything that exploits or endangers a child: see
        <a href="${SERVER_PAGES.childSafety}">Child safety</a>. Moderators remove it, and suspend
        the account without warning.
      </p>`,
    ),
    section(
      'Put wildlife first',
      'Keep your distance, stay on the trail, and never bait or handle an animal for a photo. Do not give away the exact place of a nest, a den or a rare plant: choose “Keep the place private”, and mind what your words and photos show.',
    ),
    section(
      'Keep people safe',
      `Do not encourage trespassing or dangerous shortcuts. ${EATING_CAUTION} Never eat or touch anything on the strength of a name, even a naturalist’s.`,
    ),
    section(
      'Post what is yours',
      "Share your own photos and words. Ask before showing other people, above all children, and leave out anyone's address or private details. No advertising.",
    ),
    section(
      'When something is wrong',
      `Choose Report in the menu of a post or comment. ${LIMITS.reportsToHide} reports from different people hide it until a moderator has looked. Block, in the same menu, takes a person out of your stream and keeps them off your posts. You can also remove a comment from your own post, unless a naturalist wrote it.`,
    ),
  ];
}

function childSafety(settings: Settings): Markup[] {
  return [
    lead(`These are ${APP_NAME}'s standards against child sexual abuse and exploitation (CSAE).`),
    section(
      'What is forbidden',
      list([
        'Child sexual abuse material (CSAM), whether real, drawn or generated, and links to it.',
        'Sexualising a child, in words or in pictures.',
        'Grooming, sextortion or trafficking, and asking a child for photos, private contact or a meeting.',
        "Sharing a child's address, school or other private details.",
      ]),
    ),
    section(
      'How to report it',
      html`<p>
        Choose Report in the menu of the post or comment, and do not save or pass on what you saw.
        If a child is in danger now, call the emergency services. Anyone can also tell the
        <a href="https://report.cybertip.org">CyberTipline</a> of the National Center for Missing
        &amp; Exploited Children.
      </p>`,
    ),
    section(
      'What we do',
      'As soon as we know of it, we hide the content and suspend the account. We report it to the CyberTipline or the responsible authority, follow the laws on child safety, and help the police. The guide has no private messages: all that is written here is in the open.',
    ),
    section('Our contact for child safety', writeToUs(settings)),
  ];
}

function privacy({ mapboxToken, mapboxPhoneToken }: Settings): Markup[] {
  const maps = 'Mapbox sends the base map, and so sees your network address and the area shown.';
  return [
    lead('This guide keeps what it needs to work, shows no advertising, and does not track you.'),
    section(
      'What anyone can see',
      'Your display name, avatar and badge, and your posts, photos and comments. Guests can read them too, and a shared link shows a preview. A post whose place is private shows its outing to you alone. An outing that you wrote shows your display name once it is published.',
    ),
    section(
      'What else the server keeps',
      list([
        'The number by which Google knows your account. Your e-mail address is not kept.',
        'Your likes, the outings that you marked as taken, your reports and whom you blocked.',
        'Which replies you have read, and whether a moderator hid something of yours or suspended you.',
        'A reported post or comment as it was reported, until a moderator has reviewed it, even if it is edited or someone else removes it.',
        'The outings that you are writing, with their routes and photos. Only you see a draft, and moderators see it once you submit it.',
        'A scrambled form of your network address, for some minutes, to limit sign-in attempts.',
        'A technical log, which never holds what you wrote.',
      ]),
    ),
    section(
      'Where you are',
      'Guided Mode compares your position with the stops on your own device, and never sends it to the server. Photos lose their location and camera data before they are stored.',
    ),
    section(
      'Notifications',
      'If you allow them, the app asks the server for new replies now and then, and your phone makes the notification itself. No push service takes part.',
    ),
    section(
      'Other companies',
      list([
        'Google handles sign-in, and learns that you use this guide.',
        ...(mapboxToken || mapboxPhoneToken ? [maps] : []),
      ]),
    ),
    section(
      'Deleting your account',
      html`<p>
        Sign in, in the app or on this website, and choose Delete account in
        <a href="/settings">Settings</a>. Your profile, posts, comments, likes, taken marks and
        draft outings are gone at once, and your photo files follow shortly. An outing that you
        published is retired, without your name and photos. A backup that was made earlier holds
        them until it is replaced.
      </p>`,
    ),
    section(
      'What outlasts a deleted account',
      list([
        'For a year, scrambled forms of your account’s random number and of the keys that your devices signed in with, tied to nobody. By them a device that was switched off learns to clear itself.',
        "If the account was suspended, for a year, a scrambled form (a keyed hash) of Google's number for it, and nothing else. By it the suspension goes on if you sign in again.",
      ]),
    ),
  ];
}

function contact(settings: Settings): Markup[] {
  return [
    lead(`Reach the people who run the ${settings.region.name} guide.`),
    section('Questions, corrections and appeals', writeToUs(settings)),
    section(
      'About a post or comment',
      'Report, in its menu, goes straight to the moderators. If you write about your own account, include the profile id that Settings shows.',
    ),
    section(
      'Someone in danger, or an injured animal',
      'Nobody watches this guide around the clock. Call the emergency services, or a local wildlife rescue.',
    ),
  ];
}

function authoring({ region, authorSiteUrl }: Settings): Markup[] {
  return [
    lead(
      `Know a good walk, ride, paddle or hammock spot in ${region.name}? Here is how to share it well.`,
    ),
    section(
      '1. Go there first',
      list([
        'Pick a place that is open to all, and keep to its trails.',
        'Record the way with a watch or a map app, and export it as a GPX file. Or draw it on our map afterwards.',
        'Begin at a trailhead, a launch or a bus stop. If your track begins at home, trim that part off.',
      ]),
    ),
    section(
      '2. Choose a few good stops',
      list([
        'Four to six waypoints suit most outings. Put each on the path, where a visitor would stand.',
        'Give each one thing to look for, one fact worth retelling, and a tip if you have one.',
        'Food and drink, landmarks and outdoor events count too.',
        'Never mark a nest, a den, a roost or a rare plant.',
      ]),
    ),
    section(
      '3. Help a family decide',
      list([
        'Say in the summary who will enjoy it, the best season, and what to know first: hills, mud, toilets, fees or dogs.',
        'Allow time for dawdling, and list the species that a visitor has a fair chance to see.',
        'Use your own words and photos, with no strangers in them. A wide photo makes the best cover.',
      ]),
    ),
    section(
      '4. Send it in',
      'A moderator reads it, and publishes it under your display name or sends it back with a note. You can propose changes later, or retire it.',
    ),
    html`<a class="button" href="${authorSiteUrl ?? AUTHOR_PAGES.home}">Write an outing</a>`,
  ];
}

const PAGES: Record<PageName, { title: string; content: (settings: Settings) => Markup[] }> = {
  rules: { title: 'Community rules', content: rules },
  childSafety: { title: 'Child safety', content: childSafety },
  privacy: { title: 'Privacy', content: privacy },
  contact: { title: 'Contact', content: contact },
  authoring: { title: 'Writing a good outing', content: authoring },
};
const PAGE_NAMES = Object.keys(PAGES) as PageName[];

function aboutPage(name: PageName, settings: Settings): Page {
  const links = PAGE_NAMES.filter((other) => other !== name).map(
    (other) => html`<a href="${SERVER_PAGES[other]}">${PAGES[other].title}</a>`,
  );
  return {
    title: PAGES[name].title,
    body: html`${PAGES[name].content(settings)}`,
    footer: html`<footer>
      <nav><a href="/">Open the guide</a>${links}</nav>
    </footer>`,
  };
}

export function addAboutPages(app: FastifyInstance, settings: Settings): void {
  for (const name of PAGE_NAMES) {
    const page = aboutPage(name, settings);
    app.get(SERVER_PAGES[name], UNLISTED, (_request, reply) => sendPage(reply, page));
  }
}
