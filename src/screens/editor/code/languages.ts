import { cssLanguage } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { jsxLanguage, tsxLanguage } from '@codemirror/lang-javascript';
import { jsonLanguage } from '@codemirror/lang-json';
import { php } from '@codemirror/lang-php';
import { xmlLanguage } from '@codemirror/lang-xml';
import { StreamLanguage, type Language } from '@codemirror/language';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { simpleMode } from '@codemirror/legacy-modes/mode/simple-mode';

const apache = simpleMode({
  start: [
    { sol: true, regex: /\s*#.*/, token: 'comment' },
    { sol: true, regex: /\s*<\/?\w+/, token: 'tag' },
    { sol: true, regex: /\s*\w+/, token: 'keyword' },
    { regex: />\s*$/, token: 'tag' },
    { regex: /"(?:[^"\\]|\\.)*"?/, token: 'string' },
    { regex: /[%$](?:\{[\w:-]*\}|\d)/, token: 'property' },
    { regex: /\s(?:\[[^\s\]]+\]|on|off|all|none)\s*$/i, token: 'atom' },
  ],
});

// Bare languages: their full support would close tags and indent lines unasked.
const BY_NAME: [RegExp, () => Language][] = [
  [/\.(php\d?|phtml|inc)$/i, () => php().language],
  [/\.(s?html?|vue|twig|tpl)$/i, () => html().language],
  [/\.(s?css|less)$/i, () => cssLanguage],
  [/\.([mc]?js|jsx)$/i, () => jsxLanguage],
  [/\.tsx?$/i, () => tsxLanguage],
  [/\.(json|webmanifest)$/i, () => jsonLanguage],
  [/\.(xml|svg|rss|xslt?|config)$/i, () => xmlLanguage],
  [/htaccess|\.conf$/i, () => StreamLanguage.define(apache)],
  [/\.(ini|cnf|env)$|^\.env\./i, () => StreamLanguage.define(properties)],
  [/\.(sh|bashrc|bash_profile)$/i, () => StreamLanguage.define(shell)],
];

export const languageFor = (name: string) =>
  BY_NAME.find(([pattern]) => pattern.test(name))?.[1]() ?? [];
