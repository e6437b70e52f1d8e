import { html, type Html } from '../../../http/html.js';
import type { ExportScope } from '../exportScope.js';
import { formatDateRange } from '../formats.js';
import { renderFacts, renderName, renderTime, type DateRange } from './part.js';

export interface CoverDetails {
  range: DateRange;
  createdAt: string;
  verificationUrl: string;
  /** Keyed by the part's title. */
  itemCounts: Record<string, string>;
  omittedSections: string[];
}

export function renderCover(scope: ExportScope, details: CoverDetails): Html {
  const { range, createdAt, verificationUrl, itemCounts, omittedSections } = details;
  return html`<header>
      <p>Twinporch</p>
      <h1>Family record</h1>
      <bdi>${scope.family.name}</bdi>
    </header>
    ${renderFacts({
      'Requested by': renderName(scope, scope.reader.id),
      Period: formatDateRange(range),
      Created: renderTime(scope, createdAt),
      'Time zone': scope.family.timezone,
    })}
    <h2>Contents</h2>
    ${renderFacts({ ...itemCounts, 'Not requested': omittedSections.join(', ') })}
    <h2>About this record</h2>
    <p>
      Each time is when the Twinporch server received the item, shown in the time zone above. Names and
      statuses are as they stood when this record was created.
    </p>
    <p>
      It holds what the requester can read in Twinporch. That leaves out anything from before they joined the
      family, and anything erased because its author deleted their account.
    </p>
    <aside>
      <h2>How to check this file</h2>
      <ol>
        <li>Ask for the original file, whose name ends in “.html”. A PDF or a printout can't be checked.</li>
        <li>Open <a href="${verificationUrl}">${verificationUrl}</a>. You need no account.</li>
        <li>Choose the file. The page says whether it is unaltered, and when it was created.</li>
      </ol>
      <p>
        The check compares the file's SHA-256 digest with the one kept when it was created. It shows only that
        the file has not changed since. Twinporch does not certify this record, and makes no claim that a
        court will admit it.
      </p>
    </aside>`;
}
