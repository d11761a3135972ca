import { html } from 'hono/html';

import { DEMO_PHRASE } from '../demoWallet';
import type { ControlForm, Field } from './controlForm';

type Html = ReturnType<typeof html>;

function renderInput(name: string, { options, defaultValue, placeholder, format }: Field): Html {
  if (options) {
    const items = Object.entries(options).map(
      ([value, label]) => html`<option value="${value}">${label}</option>`,
    );
    return html`<select name="${name}">
      ${items}
    </select>`;
  }
  return html`<input
    name="${name}"
    value="${defaultValue}"
    placeholder="${placeholder}"
    pattern="${format?.pattern ?? '.*'}"
    title="${format?.description}"
    ${placeholder ? '' : 'required'}
  />`;
}

function renderForm({ title, fields, submitLabel }: ControlForm, index: number): Html {
  const rows = Object.entries(fields).map(
    ([name, field]) => html`<label><span>${field.label}</span>${renderInput(name, field)}</label>`,
  );
  return html`<form action="/control/forms/${index}" aria-label="${title}" autocomplete="off">
    <h2>${title}</h2>
    ${rows}
    <button>${submitLabel}</button>
    <output></output>
    <img alt="QR code" hidden />
  </form>`;
}

export function renderPage(forms: ControlForm[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>Twofold control page</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/control/static/page.css" />
        <script type="module" src="/control/static/page.js"></script>
      </head>
      <body>
        <h1>Twofold control page</h1>
        <p>
          Acts as everything outside the app: merchants, other wallets, the network and the phone.
        </p>
        <main>
          <section>
            <h2>Target</h2>
            <label
              ><span>Wallet</span
              ><select id="wallet"></select
            ></label>
            <label
              ><span>Phone</span
              ><select id="device"></select
            ></label>
          </section>
          <section>
            <h2>Demo wallet</h2>
            <p>Restore this phrase for a wallet with funds and history.</p>
            <code>${DEMO_PHRASE}</code>
          </section>
          <section>
            <h2>From the app</h2>
            <dl>
              <dt>Clipboard</dt>
              <dd id="clipboard"></dd>
              <dt>Last shared</dt>
              <dd id="shared"></dd>
              <dt>Screenshots</dt>
              <dd id="capture"></dd>
            </dl>
          </section>
          ${forms.map(renderForm)}
        </main>
      </body>
    </html>`;
}
