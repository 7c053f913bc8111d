export interface Logger {
  /** `operation` must be a constant, never text that the user entered. */
  logError(operation: string, error: unknown): void;
}

/** Omits every `message`, because a parser or an SDK can quote trip text in one. */
function describeError(error: unknown): string {
  if (typeof error !== 'object' || error === null) return `a thrown ${typeof error}`;
  const { name, code, message = '', stack = '', cause }: Partial<Error & { code: string }> = error;
  const stackFrames = stack.replace(`: ${message}`, '').match(/^ +at .*$/gm) ?? [];
  const description = [code ? `${name} (${code})` : name, ...stackFrames].join('\n');
  return cause === undefined ? description : `${description}\nCaused by ${describeError(cause)}`;
}

/** Returns a logger that records the type, code and stack of an error and of each of its causes. */
export function createLogger(writeEntry: (entry: string) => void): Logger {
  return {
    logError: (operation, error) => writeEntry(`${operation} failed with ${describeError(error)}`),
  };
}
