import {MIN_PASSWORD_LENGTH} from '@chalkspot/core/auth/contract';
import escapeHtml from 'escape-html';
import type {Account} from './accounts';

const STYLE_SHEET = `
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100vh; color: #14202B; font: 16px/1.4 Roboto, system-ui, sans-serif;
    background: linear-gradient(135deg, #FFFFFF, #B1F0F7); overflow-wrap: anywhere; }
  main { max-width: 420px; margin: 0 auto; padding: 56px 16px; }
  .brand { margin: 0; color: #133E87; font-size: 32px; font-weight: 700; text-align: center; }
  h1 { font-size: 21px; text-align: center; }
  label { display: block; margin: 16px 0 6px; font-weight: 500; }
  input, button { width: 100%; min-height: 52px; border: 0; font: inherit; }
  input { padding: 0 18px; border-radius: 15px; box-shadow: 0 1px 4px #14202B55; }
  input[readonly] { background: #EAF8FF; }
  button { margin-top: 24px; border-radius: 10px; background: #133E87; color: #FFFFFF; font-weight: 700; }
  [role=alert] { padding: 12px; border-radius: 10px; background: #FDE4E4; color: #A82020; }`;

const renderPage = (
  title: string,
  contentHtml: string,
): string => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title} · Chalkspot</title>
  <style>${STYLE_SHEET}</style>
</head>
<body><main><p class="brand">Chalkspot</p><h1>${title}</h1>${contentHtml}</main></body>
</html>`;

export const renderPasswordForm = (
  account: Account,
  token: string,
  errorMessage?: string,
): string =>
  renderPage(
    'Choose your password',
    `${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
    <form method="post" action="reset-form">
      <input type="hidden" name="token" value="${escapeHtml(token)}">
      <label for="email">Your account at ${escapeHtml(account.gymName)}</label>
      <input id="email" autocomplete="username" readonly value="${escapeHtml(account.email)}">
      <label for="password">New password, at least ${MIN_PASSWORD_LENGTH} characters</label>
      <input id="password" name="password" type="password" autocomplete="new-password"
        required minlength="${MIN_PASSWORD_LENGTH}">
      <button>Save password</button>
    </form>`,
  );

export const renderPasswordSavedPage = (account: Account): string =>
  renderPage(
    'Password saved',
    `<p>Open the Chalkspot app and sign in with the gym code <b>${escapeHtml(account.gymCode)}</b>
    and the e-mail <b>${escapeHtml(account.email)}</b>.</p>`,
  );

export const renderInvalidLinkPage = (message: string): string =>
  renderPage('This link doesn’t work', `<p>${escapeHtml(message)}</p>`);
