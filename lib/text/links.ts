interface TextSegment {
  text: string;
  /** Null for the text between links. */
  url: string | null;
}

/** Any character but white space, brackets, quotation marks and CJK punctuation. */
const URL_CHARACTER = '[^\\s<>()[\\]"“”‘’«»\\u3001-\\u301F\\uFF01-\\uFF1F]';
const BRACKETED_TEXT = `\\(${URL_CHARACTER}*\\)|\\[${URL_CHARACTER}*\\]`;
/** A link holds only balanced brackets, and excludes the punctuation that ends its sentence. */
const WEB_LINK = new RegExp(
  `\\b(https?://(?:${URL_CHARACTER}|${BRACKETED_TEXT})+(?<![.,;:!?'…]))`,
  'i',
);

/** Android matches a scheme case-sensitively, and keyboards capitalise the start of a sentence. */
function normalizeScheme(link: string): string {
  return link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

/** Splits `text` into its http and https links and the text around them. No other scheme matches. */
export function splitLinks(text: string): TextSegment[] {
  // `split` puts the captured links at the odd indexes.
  return text
    .split(WEB_LINK)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? normalizeScheme(part) : null }));
}
