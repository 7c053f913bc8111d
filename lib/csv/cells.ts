const EMPTY_VALUE_MARKER = /^(?:[-–—]+|#?n\/?a|nan|none|null)$/i;
const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

// Highlights are separated by a bar, a semicolon or a line break. A backslash escapes these.
const HIGHLIGHT = /(?:\\[\\|;\n]|[^|;\n])+/g;
const RESERVED_CHARACTER = /[\\|;\n]/g;
const ESCAPED_CHARACTER = /\\([\\|;\n])/g;

/** For a cell that is not free text: drops a leading apostrophe, and empties "N/A" and the like. */
export function normalizeValueCell(cell: string): string {
  return cell.replace(/^'/, '').replace(EMPTY_VALUE_MARKER, '');
}

/** Returns null for an empty cell, and NaN for one that is not a decimal number. */
export function parseDegreesCell(cell: string): number | null {
  if (cell === '') return null;
  const text = cell.replace(',', '.').replace('−', '-').replace(/°$/, '');
  return DECIMAL_NUMBER.test(text) ? Number(text) : NaN;
}

export function joinHighlights(highlights: readonly string[]): string {
  return highlights.map((highlight) => highlight.replace(RESERVED_CHARACTER, '\\$&')).join(' | ');
}

export function splitHighlights(cell: string): string[] {
  return (cell.match(HIGHLIGHT) ?? []).map((text) => text.replace(ESCAPED_CHARACTER, '$1'));
}
