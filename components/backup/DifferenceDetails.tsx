import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetContent } from '@/components/ui/SheetContent';
import { VersionText } from '@/components/ui/VersionText';
import type { RestoreItem } from '@/lib/backup/restoreItems';
import type { RestoreChoice } from '@/lib/backup/restorePlan';
import { SPACING } from '@/lib/theme/metrics';

interface DifferenceDetailsProps {
  item: RestoreItem;
  choice: RestoreChoice;
  onChoose: (choice: RestoreChoice) => void;
}

/** The content of a sheet that compares the device's version of an item with the backup's. */
export function DifferenceDetails({ item, choice, onChoose }: DifferenceDetailsProps): ReactNode {
  const comparisons = item.listComparisons();
  const hasNewerGroup = comparisons.some(({ isNewerInBackup }) => isNewerInBackup);

  function renderOption(option: RestoreChoice, title: string): ReactNode {
    return (
      <OptionRow title={title} isSelected={option === choice} onPress={() => onChoose(option)} />
    );
  }

  return (
    <SheetContent>
      <RowGroup>
        {hasNewerGroup && renderOption('merge', 'Take only what’s newer')}
        {renderOption('replace', 'Use the backup’s version')}
        {renderOption('skip', 'Keep this phone’s version')}
      </RowGroup>
      {comparisons.map(({ label, currentText, backupText, isNewerInBackup }, index) => (
        <Card key={index} style={styles.card}>
          <AppText role="heading" variant="cardTitle">
            {label}
          </AppText>
          <VersionText
            label={isNewerInBackup ? 'This phone' : 'This phone · newer'}
            valueText={currentText}
          />
          <VersionText
            label={isNewerInBackup ? 'Backup · newer' : 'Backup'}
            valueText={backupText}
          />
        </Card>
      ))}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
