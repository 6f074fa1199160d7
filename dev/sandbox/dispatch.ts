import type { SandboxAccount } from './account';
import type { Faults } from './faults';
import {
  call,
  type HostFacts,
  Refusal,
  type SandboxCall,
  type SandboxModule,
  type Upload,
} from './module';

export interface CallRequest {
  api: 'uapi' | 'api2';
  /** `Module::func` */
  name: string;
  fields: [string, string][];
  json?: unknown;
  uploads?: Upload[];
  /** It came inside a `Batch::strict`, which is logged too. */
  batched?: boolean;
}

export interface LoggedCall extends Pick<CallRequest, 'api' | 'name' | 'json' | 'batched'> {
  username: string;
  /** A repeated parameter is an array. */
  params: Record<string, string | string[]>;
}

/** Tells the server to drop the connection. */
class Hangup extends Error {}

function asLogged(fields: CallRequest['fields']) {
  const params: LoggedCall['params'] = {};
  for (const [name, value] of fields) {
    const earlier = params[name];
    params[name] = earlier === undefined ? value : [earlier, value].flat();
  }
  return params;
}

function checkedParams(
  { required = [], optional = [], lists = [] }: SandboxCall,
  { fields }: CallRequest,
) {
  const params = new Map<string, string | string[]>(lists.map((name) => [name, []]));
  for (const [name, value] of fields) {
    const list = params.get(name.replace(/-\d+$/, ''));
    if (Array.isArray(list)) list.push(value);
    else if (params.has(name)) throw new Refusal(`The “${name}” argument was given twice.`);
    else if ([...required, ...optional].includes(name)) params.set(name, value);
    else throw new Refusal(`The “${name}” argument is not known.`);
  }
  const missing = required.find((name) =>
    lists.includes(name) ? !params.get(name)?.length : !params.has(name),
  );
  if (missing) throw new Refusal(`Provide the ‘${missing}’ argument.`);
  return Object.fromEntries(params);
}

function envelope({ api, name }: CallRequest, data: unknown, errors: string[] | null) {
  if (api === 'uapi') {
    return {
      status: errors ? 0 : 1,
      data: data ?? null,
      errors,
      warnings: null,
      messages: null,
      metadata: {},
    };
  }
  const [module, func] = name.split('::');
  const error = errors?.join('\n');
  const rows = errors ? [{ result: 0, reason: error }] : [data ?? []].flat();
  return { cpanelresult: { apiversion: 2, module, func, event: { result: 1 }, data: rows, error } };
}

export function createDispatcher(modules: SandboxModule[], faults: Faults, facts: HostFacts) {
  const log: LoggedCall[] = [];

  const batch = call({
    required: ['command'],
    lists: ['command'],
    async run(account, { command: commands }) {
      const replies = [];
      for (const command of commands) {
        const [module, func, params = {}] = JSON.parse(command);
        const fields = [...new URLSearchParams(params)];
        const reply = await answer(account, {
          api: 'uapi',
          name: `${module}::${func}`,
          fields,
          batched: true,
        });
        if (reply.errors) throw new Refusal(reply.errors.join('\n'));
        replies.push(reply);
      }
      return replies;
    },
  });
  const known: SandboxModule[] = [{ uapi: { 'Batch::strict': batch } }, ...modules];

  async function perform(account: SandboxAccount, request: CallRequest) {
    const { api, name, json, uploads = [] } = request;
    const definition = known.map((module) => module[api]?.[name]).find(Boolean);
    const { removed, refusal } = faults.of(name);
    const refuse = (...errors: string[]) => envelope(request, null, errors);
    if (refusal) return refuse(...refusal);
    if (!definition || removed) {
      const [module, func] = name.split('::');
      return refuse(`The system could not find the function “${func}” in the module “${module}”.`);
    }
    if (definition.feature && faults.featuresOff.has(definition.feature)) {
      return refuse(`You do not have the feature “${definition.feature}”.`);
    }
    try {
      const params = checkedParams(definition, request);
      return envelope(
        request,
        await definition.run(account, params, { ...facts, json, uploads }),
        null,
      );
    } catch (error) {
      return refuse(error instanceof Refusal ? error.message : `The request failed. ${error}`);
    }
  }

  async function answer(
    account: SandboxAccount,
    request: CallRequest,
  ): Promise<ReturnType<typeof envelope>> {
    const { api, name, fields, json, batched } = request;
    const entry = {
      username: account.username,
      api,
      name,
      params: asLogged(fields),
      json,
      batched,
    };
    log.push(entry);
    const { held } = faults.of(name);
    await held?.();
    // A call that was held across a reset must not change what the next test sees.
    if (held && !log.includes(entry)) throw new Hangup();
    const reply = await perform(account, request);
    if (faults.of(name).losesReply) throw new Hangup();
    return reply;
  }

  return { log, answer };
}

export type Dispatcher = ReturnType<typeof createDispatcher>;
