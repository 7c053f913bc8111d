import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportMessage } from '@/components/imports/ImportMessage';
import { Button } from '@/components/ui/Button';
import { parseDateCell, type DateOrder } from '@/lib/csv/dateCell';
import { formatDate } from '@/lib/dates/formatDate';
import { SPACING } from '@/lib/theme/metrics';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderQuestionProps {
  /** A date from the file that is valid in both orders. */
  example: string;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ example, onAnswer }: DateOrderQuestionProps): ReactNode {
  const dateCell = parseDateCell(example);

  function renderAnswer(dateOrder: DateOrder): ReactNode {
    const date = dateCell[dateOrder];
    if (date === null) return null;
    return (
      <Button
        key={dateOrder}
        label={formatDate(date, 'D MMMM YYYY')}
        variant="secondary"
        onPress={() => onAnswer(dateOrder)}
      />
    );
  }

  return (
    <ImportMessage
      icon="calendar-outline"
      title={`Which date is ${example}?`}
      description="Your dates could be day first or month first. Your answer applies to the whole file."
    >
      <View style={styles.answers}>{DATE_ORDERS.map(renderAnswer)}</View>
    </ImportMessage>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACING.md, minWidth: 240 },
});
