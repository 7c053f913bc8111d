import { EMPTY_WIDGET_TEXT, type WidgetContent } from './widgetContent';

/** The lines of each lock screen form, from top to bottom. */
interface LockScreenText {
  inline: string;
  circular: [string, string];
  rectangular: [string, string];
}

/** Returns text that identifies no trip, because anyone can read a locked phone. */
export function getLockScreenText(content: WidgetContent | undefined): LockScreenText {
  if (!content) {
    return {
      inline: `✈ ${EMPTY_WIDGET_TEXT}`,
      circular: ['Add', 'a trip'],
      rectangular: ['Next trip', EMPTY_WIDGET_TEXT],
    };
  }
  const { count, valueText, statusLabel, unit } = content;
  if (content.isOngoing) {
    return {
      inline: `✈ ${valueText}`,
      circular: [unit.toUpperCase(), count],
      rectangular: ['Travelling now', valueText],
    };
  }
  return {
    inline: `✈ ${count} ${unit}`,
    circular: [count, unit.toUpperCase()],
    rectangular: ['Next trip', statusLabel],
  };
}
