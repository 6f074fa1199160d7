import { randomInt, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import type { SandboxAccount } from './account';
import type { Faults } from './faults';
import { escapeHtml, html, htmlPage, json, type Reply } from './replies';

/** One request to the panel that carried a password or a token. */
export interface SignInAttempt {
  username: string;
  method: 'basic' | 'token' | 'login';
  secret: string;
  accepted: boolean;
}

interface Session {
  account: SandboxAccount;
  cookie: string;
  awaitsCode: boolean;
}

function splitAtColon(text: string) {
  const [username = '', ...rest] = text.split(':');
  return [username, rest.join(':')] as const;
}

export function createSignIn(accounts: SandboxAccount[], { host }: Faults) {
  const attempts: SignInAttempt[] = [];
  const sessions = new Map<string, Session>();

  function attempt(
    method: SignInAttempt['method'],
    [username, secret]: readonly [string, string],
    codeFits = true,
  ) {
    const account = accounts.find((each) => each.username === username);
    const accepted =
      codeFits && secret === (method === 'token' ? account?.token : account?.password);
    attempts.push({ username, method, secret, accepted });
    return accepted ? account : undefined;
  }

  function loginPage(status: number, destination = '/'): Reply {
    const form = `<form method="post" action="/login/">
      <input type="hidden" name="goto_uri" value="${escapeHtml(destination)}">
      <label>Username <input name="user"></label>
      <label>Password <input name="pass" type="password"></label>
      ${host.twoFactor ? '<label>Security code <input name="tfa_token"></label>' : ''}
      <button>Log in</button></form>`;
    return html(status, htmlPage('Sandbox panel login', form));
  }

  function byCookie(securityToken: string, headers: IncomingHttpHeaders) {
    const session = sessions.get(securityToken);
    return session && headers.cookie?.split('; ').includes(session.cookie) ? session : undefined;
  }

  return {
    attempts,
    sessions,
    loginPage,
    byCookie,

    byHeader(headers: IncomingHttpHeaders) {
      const [, scheme, value = ''] =
        /^(Basic|cpanel) (.*)$/.exec(headers.authorization ?? '') ?? [];
      if (!scheme) return undefined;
      if (scheme === 'cpanel') return attempt('token', splitAtColon(value));
      const codeFits = !host.twoFactor?.forApi || headers['x-cpanel-otp'] === host.twoFactor.code;
      return attempt('basic', splitAtColon(Buffer.from(value, 'base64').toString()), codeFits);
    },

    logOut(headers: IncomingHttpHeaders): Reply {
      for (const token of sessions.keys()) if (byCookie(token, headers)) sessions.delete(token);
      return loginPage(200);
    },

    logIn(form: URLSearchParams): Reply {
      const [code, destination] = [form.get('tfa_token'), form.get('goto_uri') || '/'];
      const codeFits = !host.twoFactor || !code || code === host.twoFactor.code;
      const account = attempt('login', [form.get('user') ?? '', form.get('pass') ?? ''], codeFits);
      const wantsJson = form.has('login_only');
      if (!account) {
        return wantsJson
          ? json(401, { status: 0, message: 'invalid_login' })
          : loginPage(401, destination);
      }
      const token = `/cpsess${randomInt(1e9, 1e10)}`;
      const cookie = `cpsession=${account.username}%3a${randomUUID()}`;
      sessions.set(token, { account, cookie, awaitsCode: Boolean(host.twoFactor) && !code });
      const redirect = token + destination.replace(/^\/?/, '/');
      // The preview shows pages in a frame, where browsers keep only partitioned cookies.
      const headers = {
        'Set-Cookie': `${cookie}; HttpOnly; Path=/; Secure; SameSite=None; Partitioned`,
      };
      return wantsJson
        ? json(200, { status: 1, security_token: token, redirect }, headers)
        : html(302, '', { ...headers, Location: redirect });
    },
  };
}

export type SignIn = ReturnType<typeof createSignIn>;
