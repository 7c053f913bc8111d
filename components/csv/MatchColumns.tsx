import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatCount } from '@/lib/text/formatCount';
import { SPACING } from '@/lib/theme/metrics';

import { ColumnList } from './ColumnList';
import { FileOptions, type FileOptionsProps } from './FileOptions';

export const MATCH_COLUMNS_TITLE = 'Match columns';

interface MatchColumnsProps extends FileOptionsProps {
  fileName: string;
  /** True while `csv` does not reflect `choices` yet. */
  isParsing: boolean;
  onPreview: () => void;
}

export function MatchColumns({
  fileName,
  isParsing,
  onPreview,
  ...optionsProps
}: MatchColumnsProps): ReactNode {
  const { csv, choices, onChange } = optionsProps;
  const columnMap = choices.columnMap ?? csv.columnMap;
  const rowsText = formatCount(csv.candidates.length, 'startDate' in columnMap ? 'trip' : 'row');
  useAnnouncement(MATCH_COLUMNS_TITLE);
  return (
    <>
      <ColumnList
        columns={csv.columns}
        columnMap={columnMap}
        header={
          <View style={[layoutStyles.contentColumn, styles.introduction]}>
            <AppText color="secondaryLabel">
              Tell Daybound what each column in{' '}
              <AppText color="secondaryLabel" style={styles.fileName}>
                {fileName}
              </AppText>{' '}
              holds.
            </AppText>
          </View>
        }
        footer={
          <View style={[layoutStyles.contentColumn, styles.options]}>
            <FileOptions {...optionsProps} />
          </View>
        }
        onChange={(nextColumnMap) => onChange({ columnMap: nextColumnMap })}
      />
      <ScreenFooter>
        <Button label={`Preview ${rowsText}`} isBusy={isParsing} onPress={onPreview} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.md },
  fileName: { fontWeight: '700' },
  options: { paddingVertical: SPACING.md },
});
