import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/data');

/** Serializes one element per line, so that a diff shows which elements changed. */
export function serializeArray(elements: unknown[]): string {
  return `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]`;
}

/** Serializes `map` as an object with one property per line. */
export function serializeMap(map: Map<string, unknown>): string {
  const lines = [...map].map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  return `{\n${lines.join(',\n')}\n}`;
}

export function writeDataFile(fileName: string, json: string): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
  console.log(`Wrote ${fileName} (${Math.round(Buffer.byteLength(json) / 1000)} KB)`);
}
