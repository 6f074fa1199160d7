import type { App } from './app';
import { enter } from './fileManager';

/** From the dashboard, through each folder of the path. */
export async function openFile(app: App, path: string) {
  const names = path.split('/');
  await app.section('Files');
  for (const folder of names.slice(0, -1)) await enter(app, folder);
  await app.press(names.at(-1)!);
}

export async function typeAtEnd(app: App, name: string, text: string) {
  await app.field(name).press('ControlOrMeta+End');
  await app.page.keyboard.type(text);
}

/** Playwright's `fill` sets a DOM selection, which CodeMirror may reset just after focus. */
export async function replaceEditorText(app: App, fileName: string, text: string) {
  await app.field(fileName).press('ControlOrMeta+a');
  await app.page.keyboard.type(text);
}
