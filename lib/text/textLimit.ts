import { formatNumber } from './formatCount';

export function formatTextLimitError(maxLength: number): string {
  return `Use ${formatNumber(maxLength)} characters or fewer`;
}
