import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/lib/theme/metrics';

import { PublisherLinkList } from './PublisherLinkList';

interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

const TOPICS: readonly PrivacyTopic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone',
    text: 'Your trips, visited countries, stay limits and settings are stored inside Daybound, where other apps can’t read them. They’re left out of iCloud and Google backups, so without a backup file or an account, deleting the app or losing the phone loses them too.',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Moving to a new phone',
    text: 'Restore a backup file, or sign in to your account. On Android 9 or later, a direct phone-to-phone transfer also carries your trips and your sign-in. Check that they’ve arrived before you erase the old phone.',
  },
  {
    icon: 'archive-outline',
    title: 'Files',
    text: 'Spreadsheets and calendar files are read on this phone, with no access to your calendar. A backup or export goes only where you send it. Anyone who has the file can read your trips, so keep it somewhere private.',
  },
  {
    icon: 'grid-outline',
    title: 'Widgets',
    text: 'Widgets get trip titles, emoji, flags, colours, dates and departure times, never notes or pins. Those details stay out of iCloud and Google backups too. Lock screen widgets show no title, flag or dates.',
  },
  {
    icon: 'map-outline',
    title: 'Maps',
    text: 'Google serves the map tiles, or Apple in some iPhone and iPad versions. When a map is on screen, that company sees your internet address and the area you’re looking at, and collects its own device and usage details. Daybound sends it no titles, dates or notes, and never asks where you are.',
  },
  {
    icon: 'cloud-upload-outline',
    title: 'If you sign in',
    text: 'Your account, hosted on Google’s Firebase, holds your email address, settings, visited countries, stay limits and trips, with their notes and pins. Daybound asks before adding the travel history already on this phone. No other traveller can see it, but it isn’t end-to-end encrypted, so the people who run Daybound could. If two devices change the same detail of a trip, the replaced version stays on the phone until you use or dismiss it.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your data',
    text: 'Delete all data clears this phone. While you’re signed in it clears your account too, so it needs a connection. Deleting your account leaves only its ID and the time you asked, which stops another device uploading your trips again.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Privacy" hasBackButton />
      <ScreenScrollView>
        <AppText variant="heroTitle" color="primaryLabel">
          Your trips stay on this phone unless you sign in
        </AppText>
        <AppText color="secondaryLabel">
          Daybound has no adverts, and collects no analytics or crash reports. Errors are noted only
          in this phone’s own log, without any trip text.
        </AppText>
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title} style={styles.card}>
            <View style={styles.heading}>
              <Icon name={icon} color="primaryLabel" />
              <AppText role="heading" variant="cardTitle" style={layoutStyles.fill}>
                {title}
              </AppText>
            </View>
            <AppText color="secondaryLabel">{text}</AppText>
          </Card>
        ))}
        <PublisherLinkList />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
