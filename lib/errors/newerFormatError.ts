/** A write was refused because it would replace data that this app version cannot read. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';

  constructor(recordId: string) {
    super(`record "${recordId}" has a format that this app version cannot read`);
  }
}
