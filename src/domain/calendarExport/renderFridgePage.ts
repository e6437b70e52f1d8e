import { getDayOfMonth } from '../calendarDate';
import type { ParentView } from '../people';
import type { FridgeDay, FridgeMonth } from './fridgeMonth';

const MAX_EVENT_LINE_COUNT = 4;

// The page's fixed aspect ratio keeps it on one sheet of A4 or US Letter, whatever the days hold.
const STYLES = `@page{margin:12mm}
body{margin:0;font:9pt/1.2 system-ui,sans-serif;color:#0D1B2A;background:#FFF}
main{display:flex;flex-direction:column;gap:3mm;max-width:190mm;aspect-ratio:1/1.32;margin:auto;overflow:hidden}
header,footer,footer div{display:flex;align-items:center;gap:3mm;min-width:0}
header>span{font-size:40pt}header div{min-width:0}h1{margin:0;font-size:26pt}header p{margin:0;font-size:15pt}
header p,footer span,.name,li{overflow:hidden;white-space:nowrap;text-overflow:ellipsis}
footer{justify-content:center;gap:10mm;font-size:14pt;font-weight:700}
.grid{flex:1;min-height:0;display:grid;grid-template:auto/repeat(7,minmax(0,1fr));grid-auto-rows:minmax(0,1fr);gap:1.2mm;text-align:center}
.grid>b{font-size:11pt}
.day{position:relative;padding:1.2mm;border:.4mm solid #526177;border-radius:3mm;overflow:hidden}
.day>b{position:absolute;top:1mm;left:1.5mm;font-size:12pt}
svg{flex:none;width:12mm;height:11mm}.day svg{display:block;margin:1mm auto 0}
.name{font-weight:700}
ul{margin:1mm 0 0;padding:0;list-style:none;font-size:8pt}
.wrap li{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;white-space:normal;overflow-wrap:anywhere}`;

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** The first home is solid and the others are outlined, so they differ without colour too. */
function renderHouse(parent: ParentView, homes: ParentView[]): string {
  const [wall, door] = parent === homes[0] ? [parent.color, '#FFF'] : ['#FFF', parent.color];
  return `<svg viewBox="0 0 100 92"><path d="M50 6 6 46h12v41h64V46h12z" fill="${wall}" stroke="${parent.color}" stroke-width="7" stroke-linejoin="round"/><path d="M40 84V66a10 10 0 0 1 20 0v18zM43 38a7 7 0 1 1 0 .1" fill="${door}"/></svg>`;
}

function renderEvents(titles: string[]): string {
  const shownCount = titles.length > MAX_EVENT_LINE_COUNT ? MAX_EVENT_LINE_COUNT - 1 : titles.length;
  const items = titles.slice(0, shownCount).map((title) => `<li dir="auto">★ ${escapeHtml(title)}</li>`);
  if (shownCount < titles.length) items.push(`<li>and ${titles.length - shownCount} more</li>`);
  return `<ul class="${titles.length * 2 <= MAX_EVENT_LINE_COUNT ? 'wrap' : ''}">${items.join('')}</ul>`;
}

function renderDay(day: FridgeDay | null, homes: ParentView[]): string {
  if (!day) return '<div></div>';
  const { date, parent, eventTitles } = day;
  const home = parent
    ? `${renderHouse(parent, homes)}<div class="name" dir="auto">${escapeHtml(parent.nameForChildren)}</div>`
    : '<svg></svg>';
  return `<div class="day"><b>${getDayOfMonth(date)}</b>${home}${renderEvents(eventTitles)}</div>`;
}

/** A self-contained page for printing. */
export function renderFridgePage({ child, title, weekdayNames, days, homes }: FridgeMonth): string {
  const legend = homes.map(
    (parent) =>
      `<div>${renderHouse(parent, homes)}<span><bdi>${escapeHtml(parent.nameForChildren)}</bdi>’s house</span></div>`,
  );
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${title}</title><style>${STYLES}</style></head><body><main>
<header><span>${escapeHtml(child.avatar)}</span><div><h1>${title}</h1><p>Where <bdi>${escapeHtml(child.name)}</bdi> sleeps each night</p></div></header>
<div class="grid">${weekdayNames.map((name) => `<b>${name}</b>`).join('')}${days.map((day) => renderDay(day, homes)).join('')}</div>
<footer>${legend.join('')}</footer></main></body></html>`;
}
