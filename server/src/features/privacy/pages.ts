import { html, type Html } from '../../http/html.js';
import { renderPage } from '../../http/renderPage.js';
import { defineRoute } from '../../http/route.js';
import { RESTORE_PERIOD_DAYS } from '../children/recordType.js';
import { PURGE_DELAY_DAYS } from '../leaving/requestDeletion.js';

function renderPolicy(contactEmail: string): Html {
  return html`<p>
      Twinporch holds your family’s records so that you can share them with each other, and for nothing else.
      There is also <a href="/privacy/children">a version for children</a>.
    </p>
    <h2>What we store</h2>
    <ul>
      <li>
        Your e-mail address, a hash of your password, and the model name of each signed-in phone with its
        notification token.
      </li>
      <li>
        What you and your co-parent enter: names, birth years, the schedule, events, reminders, messages,
        expenses, lists, routines and photos, with a history of changes.
      </li>
      <li>Your children’s daily moods and ticks.</li>
      <li>
        For each record export, a fingerprint of the file with its creation time and date range, linked to
        nobody.
      </li>
    </ul>
    <p>
      Location and camera details are removed from every photo. We use no advertising, analytics or tracking,
      and share nothing with third parties. Everything is encrypted in transit.
    </p>
    <h2>Who sees what</h2>
    <ul>
      <li>
        Your co-parent never sees your e-mail address, time zone, devices, personal reminders or whether you
        are online. They do see when you have read a message.
      </li>
      <li>
        A child sees their own schedule, events, lists, routines and mood, and the album. They never see
        messages, expenses, receipts or your notes.
      </li>
      <li>A parent who joins later sees none of the earlier messages, expenses or activity.</li>
    </ul>
    <h2>Your choices</h2>
    <ul>
      <li>
        <strong>Download.</strong> Settings, then “Download my data”, gives you everything that you can read.
      </li>
      <li><strong>Leave.</strong> Your access ends, and the records stay for the other parent.</li>
      <li>
        <strong>Delete.</strong> Use Settings, then “Delete my data”, or
        <a href="/delete-account">this page</a>. Your account closes at once. After ${PURGE_DELAY_DAYS} days
        your profile, messages, photos, receipts and personal reminders are erased. The schedule, events and
        expenses stay for the other parent, under “Former co-parent”.
      </li>
    </ul>
    <p>
      A deleted child’s data is erased after ${RESTORE_PERIOD_DAYS} days. When the last parent goes, the whole
      family is erased.
    </p>
    <h2>Questions</h2>
    <p>Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>`;
}

const childPolicy = html`<h2>🏠 What Twinporch knows</h2>
  <p>
    Your name, the year you were born, your picture, and which home you sleep at. It also remembers what you
    tick, and the face you pick for your day.
  </p>
  <h2>👀 Who can see it</h2>
  <p>
    Both of your parents can see your ticks, your face for the day and any words you add. Your brothers and
    sisters can’t, and nobody outside your family can.
  </p>
  <h2>🙅 What it never does</h2>
  <p>
    It doesn’t know where you are. It has no adverts. It never gives anything about you to another company.
  </p>
  <h2>💛 It’s up to you</h2>
  <p>
    You never have to pick a face or write anything. If something worries you, or you want something deleted,
    tell a grown-up you trust.
  </p>
  <p><a href="/privacy">The version for grown-ups</a></p>`;

const page = { method: 'get', access: 'public', produces: 'text/html' } as const;

export const privacyPages = [
  defineRoute({
    ...page,
    operationId: 'showPrivacyPage',
    summary: 'The privacy policy',
    path: '/privacy',
    handle: async ({ context, response }) =>
      void response.send(renderPage('Privacy', renderPolicy(context.config.CONTACT_EMAIL))),
  }),
  defineRoute({
    ...page,
    operationId: 'showChildPrivacyPage',
    summary: 'The privacy policy for children',
    path: '/privacy/children',
    handle: async ({ response }) => void response.send(renderPage('Your privacy', childPolicy)),
  }),
];
