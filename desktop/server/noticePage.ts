import { html } from 'hono/html';

/** A page with one message, for when the app itself cannot be shown. */
export const noticePage = (title: string, text: string, link?: { label: string; to: string }) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Notes Habit Tracker</title>
      <link rel="icon" href="data:," />
      <style>
        :root {
          color-scheme: light dark;
          background: light-dark(#f8fafc, #0f172a);
          font: 1rem/1.5 system-ui;
          text-align: center;
        }
        main {
          max-width: 28rem;
          margin: 30vh auto 0;
          padding: 1rem;
        }
        h1 {
          font-size: 1.375rem;
        }
        a {
          display: inline-block;
          margin-top: 0.5rem;
          padding: 0.75rem 1.5rem;
          border-radius: 2rem;
          background: light-dark(#0f766e, #2dd4bf);
          color: light-dark(#fff, #0f172a);
          font-weight: 600;
          text-decoration: none;
        }
      </style>
      <main>
        <h1>${title}</h1>
        <p>${text}</p>
        ${link && html`<a href="${link.to}">${link.label}</a>`}
      </main>
    </html>`;
