import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { splitLinks } from '@/lib/text/links';
import { RADIUS, SIZE, SPACING } from '@/lib/theme/metrics';

const URL_PREFIX = /^https?:\/\/(www\.)?/;

function LinkButton({ url, onPress }: { url: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const address = url.replace(URL_PREFIX, '');
  return (
    <Touchable role="link" aria-label={`Open ${address}`} onPress={onPress} style={styles.button}>
      <Icon name="open-outline" size={18} color="primaryLabel" />
      <AppText variant="label" color="primaryLabel" numberOfLines={1} style={styles.address}>
        {address}
      </AppText>
    </Touchable>
  );
}

/**
 * Shows `text` with its web links pressable. Each link also gets a button, because inline text
 * takes no keyboard focus and is smaller than a touch target.
 */
export function LinkedText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const openAction = useAsyncAction((url: string) => Linking.openURL(url));
  const segments = splitLinks(text);
  const urls = uniq(compact(segments.map(({ url }) => url)));

  return (
    <>
      <AppText selectable color="secondaryLabel">
        {segments.map(({ text: segmentText, url }, index) =>
          url !== null ? (
            <AppText
              key={index}
              role="link"
              aria-label={url}
              color="primaryLabel"
              onPress={() => openAction.runAction(url)}
              style={styles.inlineLink}
            >
              {segmentText}
            </AppText>
          ) : (
            segmentText
          ),
        )}
      </AppText>
      {urls.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {urls.map((url) => (
            <LinkButton key={url} url={url} onPress={() => openAction.runAction(url)} />
          ))}
        </View>
      )}
      {openAction.error && (
        <Banner message="That link couldn’t be opened. Check it, or copy it into your browser." />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inlineLink: { textDecorationLine: 'underline' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  address: { flexShrink: 1 },
}));
