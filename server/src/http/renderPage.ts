import { html, Html } from './html.js';

const styles = new Html(`<style>
  :root { color-scheme: light dark; }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; background: light-dark(#F4F6FB, #0D1B2A); color: light-dark(#0D1B2A, #F4F6FB); }
  header { padding: 40px 24px 56px; background: linear-gradient(#0F2952, #1E4A8A); color: #C5D3EA; text-align: center; }
  header strong { display: block; font-size: 32px; font-weight: 800; color: #FFF; }
  main { box-sizing: border-box; width: min(600px, 100% - 32px); margin: -32px auto 32px; padding: 24px; border-radius: 16px; background: light-dark(#FFF, #132338); }
  h1 { margin-top: 0; font-size: 24px; line-height: 1.25; }
  h2 { font-size: 18px; }
  a { color: light-dark(#1E4A8A, #9CC2FF); }
  label { display: block; margin-top: 16px; font-weight: 700; }
  input { box-sizing: border-box; width: 100%; margin: 4px 0 16px; padding: 12px; border: 1px solid #8190A5; border-radius: 12px; font: inherit; }
  ::file-selector-button { margin-right: 12px; padding: 10px 16px; border: 0; border-radius: 8px; background: light-dark(#E8EEF9, #1E3A5F); color: inherit; font: inherit; font-weight: 700; }
  .button { box-sizing: border-box; display: block; width: 100%; padding: 14px; border: 0; border-radius: 12px; background: #1E4A8A; color: #FFF; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
</style>`);

/** The layout of every page that the server shows in a browser. */
export function renderPage(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Twinporch</title>
        ${styles}
      </head>
      <body>
        <header><strong>Twinporch</strong>Two homes. One plan.</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
