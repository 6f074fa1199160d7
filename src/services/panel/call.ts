type Scalar = string | number | boolean;
type CallName = `${string}::${string}`;

/** Booleans go as 1 and 0, a list repeats its name, and undefined is left out. */
export type Params = Record<string, Scalar | readonly Scalar[] | undefined>;

export interface PanelCall {
  api: 'uapi' | 'api2';
  module: string;
  func: string;
  fields: [name: string, value: string][];
  /** Sent in place of `fields`. */
  json?: object;
  /** In place of the usual limit on a reply. */
  maxReplyBytes?: number;
}

const onTheWire = (value: Scalar) => String(typeof value === 'boolean' ? Number(value) : value);

function describeCall(api: PanelCall['api'], name: CallName, params: Params = {}): PanelCall {
  const [module = '', func = ''] = name.split('::');
  const fields = Object.entries(params).flatMap(([field, value = []]) =>
    [value].flat().map((item): [string, string] => [field, onTheWire(item)]),
  );
  return { api, module, func, fields };
}

export const uapi = (name: CallName, params?: Params) => describeCall('uapi', name, params);
export const api2 = (name: CallName, params?: Params) => describeCall('api2', name, params);

/** For the few UAPI calls that take a JSON body. */
export const uapiJson = (name: CallName, json: object): PanelCall => ({ ...uapi(name), json });

export const formPost = (path: string, fields: PanelCall['fields']) => ({
  path,
  headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  body: new URLSearchParams(fields).toString(),
});

/** Every value travels in the body, which keeps passwords out of addresses and server logs. */
export function encodeCall({ api, module, func, fields, json }: PanelCall, username: string) {
  if (api === 'api2') {
    return formPost('/json-api/cpanel', [
      ['cpanel_jsonapi_apiversion', '2'],
      ['cpanel_jsonapi_module', module],
      ['cpanel_jsonapi_func', func],
      ['cpanel_jsonapi_user', username],
      ...fields,
    ]);
  }
  const path = `/execute/${module}/${func}`;
  if (!json) return formPost(path, fields);
  const body = JSON.stringify(json, (_, value) => (typeof value === 'boolean' ? +value : value));
  return { path, headers: { 'Content-Type': 'application/json' }, body };
}

export const passwordsIn = (call: PanelCall) =>
  call.fields.filter(([name]) => name.includes('pass')).map(([, value]) => value);
