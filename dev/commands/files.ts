import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const inProject = (...parts: string[]) => path.join(__dirname, '../..', ...parts);

export const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

export function filesUnder(place: string): string[] {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place).flatMap((name) => filesUnder(path.join(place, name)));
}
