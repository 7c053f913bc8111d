import { useState, type ReactNode } from 'react';

import { TimeSheet } from '@/components/calendar/TimeSheet';

import { OptionalField } from './OptionalField';
import { useTripField } from './useTripField';

export function DepartureTimeField(): ReactNode {
  const { value: time, onChange } = useTripField('departureTime').field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <OptionalField
        icon={time ? 'time' : 'time-outline'}
        title="Departure time"
        value={time}
        onPress={() => setIsPickerVisible(true)}
      />
      <TimeSheet
        title="What time do you leave?"
        isVisible={isPickerVisible}
        initialTime={time}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
