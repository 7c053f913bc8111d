import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow, StaticRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { CREDITS, listLicenseParagraphs, type Credit } from '@/lib/credits';

function CreditGroup({ credit }: { credit: Credit }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <RowGroup title={credit.subject}>
        <StaticRow title={credit.source} description={credit.notice} />
        <ListRow
          icon="document-text-outline"
          title={credit.licenseName}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet
        title={credit.licenseName}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <SheetContent>
          {listLicenseParagraphs(credit).map((paragraph, index) => (
            <AppText key={index} selectable variant="caption" color="secondaryLabel">
              {paragraph}
            </AppText>
          ))}
        </SheetContent>
      </Sheet>
    </>
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Credits" hasBackButton />
      <ScreenScrollView>
        {CREDITS.map((credit) => (
          <CreditGroup key={credit.subject} credit={credit} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
