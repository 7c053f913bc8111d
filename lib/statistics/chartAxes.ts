import { range } from 'es-toolkit';

interface ValueAxis {
  stepValue: number;
  sectionCount: number;
  maxValue: number;
}

const MAX_SECTION_COUNT = 4;

/** Returns an axis from 0 to at least `maxDataValue`, with a step of 1, 2 or 5 × 10ⁿ. */
export function buildValueAxis(maxDataValue: number): ValueAxis {
  const minStepValue = Math.max(1, maxDataValue / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStepValue));
  const multiplier = [1, 2, 5].find((candidate) => candidate * magnitude >= minStepValue) ?? 10;
  const stepValue = multiplier * magnitude;
  const sectionCount = Math.ceil(maxDataValue / stepValue);
  return { stepValue, sectionCount, maxValue: stepValue * sectionCount };
}

/** Returns evenly spaced point indexes at least `labelWidth` apart, including `anchorIndex`. */
export function selectLabelIndexes(
  pointCount: number,
  pointSpacing: number,
  labelWidth: number,
  anchorIndex: number,
): number[] {
  const stride = Math.ceil(labelWidth / pointSpacing);
  return range(anchorIndex % stride, pointCount, stride);
}
