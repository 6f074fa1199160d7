import { z } from 'zod';

import { Failure, toFailure } from '@/domain/failure';
import type { PanelClient } from '@/services/panel/client';
import { parseReply } from '@/services/panel/values';

interface Finding {
  call: string;
  fits: boolean;
  /** The failure's kind, when there was no data to look at. */
  error?: string;
  /** The types that each field came in. */
  fields?: Record<string, string>;
  misfits?: string[];
}

// Some replies are keyed by data, such as a host or a date, which must not be printed.
const FIELD_NAME = /^[a-z_]\w*$/i;

function fieldAt(path: PropertyKey[], keyedByData: boolean): string {
  const steps = path.map((key, depth) => {
    if (typeof key === 'number') return '[]';
    return FIELD_NAME.test(String(key)) && !(keyedByData && depth === 0) ? `.${String(key)}` : '.*';
  });
  return `data${steps.join('')}`;
}

function examine(schema: z.ZodType, data: unknown): Omit<Finding, 'call'> {
  const keyedByData = schema instanceof z.ZodRecord;
  const types = new Map<string, Set<string>>();

  function note(value: unknown, path: PropertyKey[]) {
    const type = Array.isArray(value) ? 'array' : value === null ? 'null' : typeof value;
    const field = fieldAt(path, keyedByData);
    types.set(field, (types.get(field) ?? new Set<string>()).add(type));
    if (typeof value !== 'object' || !value) return;
    for (const [key, inner] of Object.entries(value))
      note(inner, [...path, type === 'array' ? 0 : key]);
  }

  note(data, []);
  const issues = schema.safeParse(data).error?.issues;
  return {
    fits: !issues,
    fields: Object.fromEntries(
      [...types].map(([field, seen]) => [field, [...seen].sort().join('|')]),
    ),
    misfits: issues && [...new Set(issues.map(({ path }) => fieldAt(path, keyedByData)))],
  };
}

/** A panel that notes the shape of every reply, never a value, and lets nothing be changed. */
export function inspect(real: PanelClient) {
  const findings = new Map<string, Finding>();
  const forbidden = () => Promise.reject(new Failure('cancelled'));

  function keep(finding: Finding) {
    const earlier = findings.get(finding.call);
    if (earlier?.fits === false) return;
    findings.set(finding.call, {
      ...finding,
      fields: finding.fields && { ...earlier?.fields, ...finding.fields },
    });
  }

  const panel: PanelClient = {
    ...real,
    write: forbidden,
    upload: forbidden,
    async read(request, schema) {
      const call = `${request.module}::${request.func}`;
      const data = await real.read(request, z.unknown()).catch((error) => {
        keep({ call, fits: false, error: toFailure(error).kind });
        throw error;
      });
      if (call === 'Batch::strict') {
        keep({ call, fits: schema.safeParse(data).success });
        // The batch's reads then come one by one, each with its own schema.
        throw new Failure('refused');
      }
      keep({ call, ...examine(schema, data) });
      return parseReply(schema, data);
    },
  };

  return {
    panel,
    report: () => [...findings.values()].sort((a, b) => a.call.localeCompare(b.call)),
  };
}
