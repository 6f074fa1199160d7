import type { IncomingMessage } from 'node:http';

import type { SandboxAccount } from './account';
import { type Body, readBody } from './body';
import type { CallRequest, Dispatcher } from './dispatch';
import type { Faults } from './faults';
import { impostors } from './impostors';
import type { SandboxModule } from './module';
import { bytes, html, htmlPage, json, type Reply } from './replies';
import type { SignIn } from './signIn';

const API2_FIELD = 'cpanel_jsonapi_';
const API2_DENIED = json(403, {
  cpanelresult: {
    apiversion: '2',
    error: 'Access denied',
    data: { reason: 'Access denied', result: '0' },
  },
});
const TOKEN_DENIED = html(
  403,
  htmlPage('Token authentication allows access to UAPI or API 2 calls only.'),
);

function callIn(path: string, { form, ...rest }: Body): CallRequest | null {
  const [, module, func] = /^\/execute\/(\w+)\/(\w+)$/.exec(path) ?? [];
  if (module) return { api: 'uapi', name: `${module}::${func}`, fields: [...form], ...rest };
  if (path !== '/json-api/cpanel' || form.get(`${API2_FIELD}apiversion`) !== '2') return null;
  return {
    api: 'api2',
    name: `${form.get(`${API2_FIELD}module`)}::${form.get(`${API2_FIELD}func`)}`,
    fields: [...form].filter(([field]) => !field.startsWith(API2_FIELD)),
  };
}

export function createRoutes(
  modules: SandboxModule[],
  faults: Faults,
  signIn: SignIn,
  dispatcher: Dispatcher,
) {
  const pages = modules.flatMap((module) => Object.entries(module.pages ?? {}));

  function showPage(account: SandboxAccount, url: URL): Reply {
    const fits = (path: string) =>
      path.endsWith('*') ? url.pathname.startsWith(path.slice(0, -1)) : url.pathname === path;
    const content = pages.find(([path]) => fits(path))?.[1](account, url) ?? null;
    if (content === null) return html(404, htmlPage('Not found'));
    return typeof content === 'string' ? html(200, content) : bytes(200, content);
  }

  return async function route(request: IncomingMessage): Promise<Reply> {
    const { headers, method } = request;
    const [, securityToken = '', rest] = /^(\/cpsess\d+)?(.*)$/.exec(request.url ?? '') ?? [];
    const url = new URL(rest || '/', 'https://127.0.0.1');
    const body = await readBody(request, url);
    if (faults.host.impostor) return impostors[faults.host.impostor];

    const session = signIn.byCookie(securityToken, headers);
    const signedIn = session?.awaitsCode ? undefined : session?.account;
    const call = callIn(url.pathname, body);
    if (call) {
      const account = securityToken ? signedIn : signIn.byHeader(headers);
      if (account) return json(200, await dispatcher.answer(account, call));
      return call.api === 'api2' ? API2_DENIED : signIn.loginPage(401);
    }

    if (!securityToken && /^\/(login\/?)?$/.test(url.pathname)) {
      return method === 'POST'
        ? signIn.logIn(body.form)
        : signIn.loginPage(200, body.form.get('goto_uri') ?? '/');
    }
    if (url.pathname === '/logout/') return signIn.logOut(headers);
    if (headers.authorization?.startsWith('cpanel ')) return TOKEN_DENIED;
    return signedIn ? showPage(signedIn, url) : signIn.loginPage(session ? 200 : 401, rest);
  };
}
