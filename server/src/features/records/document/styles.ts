import { Html } from '../../../http/html.js';

/** Inline and without web fonts, so that the file is complete by itself. */
export const styles = new Html(`<style>
  @page { margin: 18mm 16mm; @bottom-center { content: "Twinporch family record · Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #526177; } }
  body { max-width: 178mm; margin: 0 auto; font: 10.5pt/1.45 system-ui, sans-serif; color: #0D1B2A; background: #FFF; overflow-wrap: anywhere; }
  @media screen { body { padding: 24px 16px; } section { margin-top: 48px; } }
  header { padding: 2mm 0 4mm; border-bottom: 3pt solid #0F2952; margin-bottom: 8mm; }
  header p { margin: 0; font-weight: 700; letter-spacing: 2pt; text-transform: uppercase; color: #1E4A8A; }
  h1 { margin: 2mm 0; font-size: 30pt; line-height: 1.15; color: #0F2952; }
  h2 { margin: 6mm 0 2mm; font-size: 15pt; color: #0F2952; break-after: avoid; }
  h3 { margin: 0; font-size: inherit; break-after: avoid; }
  section:first-of-type { break-before: page; }
  section > p { margin: 0 0 3mm; break-inside: avoid; break-after: avoid; }
  small, dt, section > p, footer, article > b { color: #44536A; font-weight: 400; }
  small { margin-left: 2mm; font-size: 9pt; }
  dl { display: grid; grid-template-columns: 38mm 1fr; gap: 0.5mm 4mm; margin: 1mm 0; }
  dd { margin: 0; }
  article { position: relative; padding: 2mm 0 2mm 13mm; border-top: 0.5pt solid #C5D3EA; break-inside: avoid; }
  article > b { position: absolute; left: 0; font-size: 9pt; line-height: 1.7; }
  aside { margin-top: 8mm; padding: 0 6mm 3mm; border: 1pt solid #8190A5; border-radius: 3mm; }
  aside h2 { margin-top: 5mm; }
  footer { margin-top: 8mm; padding-top: 2mm; border-top: 1pt solid #0F2952; }
  .text { display: block; white-space: pre-wrap; overflow: hidden; }
  .step { margin-top: 1mm; padding-left: 3mm; border-left: 1.5pt solid #8190A5; font-size: 9.5pt; }
</style>`);
