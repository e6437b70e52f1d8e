import { html, Html } from '../../../http/html.js';
import type { ExportScope } from '../exportScope.js';
import { capitalize, formatDateRange } from '../formats.js';
import { renderCover, type CoverDetails } from './cover.js';
import { expenseParts } from './expenseParts.js';
import { messagePart } from './messagePart.js';
import type { DateRange, Part } from './part.js';
import { scheduleParts } from './scheduleParts.js';
import { styles } from './styles.js';

export const SECTIONS = ['messages', 'schedule', 'expenses'] as const;
export type Section = (typeof SECTIONS)[number];

const partsBySection: Record<Section, Part[]> = {
  messages: [messagePart],
  schedule: scheduleParts,
  expenses: expenseParts,
};

export async function countSectionItems(
  scope: ExportScope,
  section: Section,
  range: DateRange,
): Promise<number> {
  let itemCount = 0;
  for (const part of partsBySection[section]) itemCount += await part.countItems(scope, range);
  return itemCount;
}

// The tags that span chunks. The policy keeps the file inert wherever it is opened.
const DOCUMENT_START = new Html(`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`);
const BODY_START = new Html('</head><body>');
const SECTION_START = new Html('<section>');
const SECTION_END = new Html('</section>');
const DOCUMENT_END = new Html('<footer>End of record</footer></body></html>\n');

/** Yields the document in order, one batch of records at a time. */
export async function* renderDocument(
  scope: ExportScope,
  sections: Section[],
  details: Pick<CoverDetails, 'range' | 'createdAt' | 'verificationUrl'>,
): AsyncGenerator<Html> {
  const parts = SECTIONS.filter((section) => sections.includes(section)).flatMap(
    (section) => partsBySection[section],
  );
  const omittedSections = SECTIONS.filter((section) => !sections.includes(section)).map(capitalize);
  const itemCounts: Record<string, string> = {};
  for (const part of parts)
    itemCounts[part.title] = (await part.countItems(scope, details.range)).toLocaleString('en-GB');

  yield html`${DOCUMENT_START}<title>Twinporch family record, ${formatDateRange(details.range)}</title
    >${styles}`;
  yield html`${BODY_START}${renderCover(scope, { ...details, itemCounts, omittedSections })}`;
  for (const part of parts.filter(({ title }) => itemCounts[title] !== '0')) {
    yield html`${SECTION_START}
      <h2>${part.title}</h2>
      <p>${part.explanation}</p>`;
    yield* part.renderBatches(scope, details.range);
    yield SECTION_END;
  }
  yield DOCUMENT_END;
}
