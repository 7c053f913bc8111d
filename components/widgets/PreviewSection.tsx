import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { WidgetContent } from '@/lib/widgets/widgetContent';
import { WIDGET_LABELS, type WidgetName } from '@/lib/widgets/widgetName';
import { useServices } from '@/store/StoreProvider';

import { AddWidgetButton } from './AddWidgetButton';
import { HomeScreenPreview } from './HomeScreenPreview';

interface PreviewSectionProps {
  widgetName: WidgetName;
  content: WidgetContent;
}

/** One widget's heading and previews, and its Add button where the platform allows one. */
export function PreviewSection({ widgetName, content }: PreviewSectionProps): ReactNode {
  const { requestPlacement } = useServices().widgetPublisher;
  const { title, description } = WIDGET_LABELS[widgetName];
  return (
    <>
      <View>
        <SectionHeader title={title} />
        <AppText variant="caption" color="tertiaryLabel">
          {description}
        </AppText>
      </View>
      <HomeScreenPreview widgetName={widgetName} content={content} />
      {requestPlacement && (
        <AddWidgetButton title={title} requestPlacement={() => requestPlacement(widgetName)} />
      )}
    </>
  );
}
