import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { DateCell, DateOrder } from '@/lib/csv/dateCell';
import { formatDateInOrder } from '@/lib/csv/dateOrderText';
import { SPACING } from '@/lib/theme/metrics';

import { ImportMessage } from './ImportMessage';

interface DateOrderQuestionProps {
  /** A date from the file that is valid in each of `dateOrders`. */
  example: DateCell;
  dateOrders: readonly DateOrder[];
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({
  example,
  dateOrders,
  onAnswer,
}: DateOrderQuestionProps): ReactNode {
  function renderAnswer(dateOrder: DateOrder): ReactNode {
    const label = formatDateInOrder(example, dateOrder);
    if (label === null) return null;
    return (
      <Button
        key={dateOrder}
        label={label}
        variant="secondary"
        onPress={() => onAnswer(dateOrder)}
      />
    );
  }

  return (
    <ImportMessage
      icon="calendar-outline"
      title={`Which date is ${example.text}?`}
      description="Your dates could be day first or month first. Your answer applies to the whole file."
    >
      <View style={styles.answers}>
        {uniqBy(dateOrders, (order) => example[order]).map(renderAnswer)}
      </View>
    </ImportMessage>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACING.md, minWidth: 240 },
});
