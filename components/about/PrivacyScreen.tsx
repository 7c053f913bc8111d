import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layout';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/lib/theme/metrics';

interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

const TOPICS: readonly PrivacyTopic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone',
    text: 'Your trips and settings are stored inside Daybound, where other apps can’t read them. They’re left out of iCloud and Google backups, so without a backup file or an account, deleting the app or losing the phone loses them too.',
  },
  {
    icon: 'archive-outline',
    title: 'Files you save',
    text: 'A backup or export goes only where you send it. Anyone who has the file can read your trips, so keep it somewhere private.',
  },
  {
    icon: 'grid-outline',
    title: 'Widgets',
    text: 'Widgets get the title, emoji, flag, colour and dates of your current and upcoming trips, never notes or pins. On an iPhone or iPad, those details are part of the device’s own backup, even if you haven’t added a widget. Lock screen widgets show no title, flag or dates.',
  },
  {
    icon: 'map-outline',
    title: 'Maps',
    text: 'Google serves the map tiles. When a map is on screen, Google sees your internet address and the area you’re looking at, and collects its own device and usage details. Daybound sends it no titles, dates or notes, and never asks where you are.',
  },
  {
    icon: 'cloud-upload-outline',
    title: 'If you sign in',
    text: 'Your email address, your settings and your trips, with their notes, highlights and pins, are uploaded to your account, which is hosted on Google’s Firebase. No other traveller can see them, but they aren’t end-to-end encrypted, so the people who run Daybound could. Deleting your account removes them from there.',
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
          Daybound has no adverts, and collects no analytics or crash reports.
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
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
