import { html, type Html } from '../../../http/html.js';
import { messageType } from '../../messages/recordType.js';
import { messages } from '../../messages/tables.js';
import type { ExportScope } from '../exportScope.js';
import type { Step } from '../readBatches.js';
import { definePart, isInstantInRange, renderName, renderText, renderTime } from './part.js';

function renderEarlierVersion(scope: ExportScope, { previous, createdAt }: Step, index: number): Html {
  return html`<div class="step">
    Version ${index + 1}, replaced ${renderTime(scope, createdAt)}${renderText(String(previous?.body))}
  </div>`;
}

export const messagePart = definePart({
  title: 'Messages',
  explanation:
    'Every message sent in the period, in the order sent. An edited message is followed by its earlier versions.',
  type: messageType,
  sortField: 'sentAt',
  getCondition: (scope, range) => isInstantInRange(messages.sentAt, scope, range),
  renderItem(scope, { authorId, sentAt, editedAt, readBy, body, attachment }, edits) {
    const status = `${readBy.length > 0 ? 'Read' : 'Not read'}${editedAt ? ' · Edited' : ''}`;
    return html`<h3>
        ${renderName(scope, authorId)} <small>${renderTime(scope, sentAt)} · ${status}</small>
      </h3>
      ${renderText(body)}
      ${attachment ? html`<div class="step">Attached ${attachment.type}: <bdi>${attachment.title}</bdi></div>` : ''}
      ${edits.map((edit, index) => renderEarlierVersion(scope, edit, index))}`;
  },
});
