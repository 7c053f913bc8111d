import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Emoji } from '@/components/ui/Emoji';
import { openVisitedCountries } from '@/components/ui/navigation';
import { createThemedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Badge } from '@/lib/achievements/computeAchievements';
import { getFirstVisitYear, type CountryStatistics } from '@/lib/statistics/countryStatistics';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

const BADGE_SIZE = 68;

function describeVisits(visits: CountryStatistics): string {
  const year = getFirstVisitYear(visits);
  const earnedText = year === null ? 'earned' : `earned in ${year}`;
  return visits.tripCount === 0
    ? earnedText
    : `${earnedText}, ${formatCount(visits.tripCount, 'trip')}`;
}

export function CountryBadge({ country, visits }: Badge): ReactNode {
  const styles = useStyles();
  const content = <BadgeContent country={country} visits={visits} />;
  return visits ? (
    <View
      accessible
      aria-label={`${country.name} badge: ${describeVisits(visits)}`}
      style={styles.badge}
    >
      {content}
    </View>
  ) : (
    <Touchable
      aria-label={`${country.name} badge: not earned yet`}
      accessibilityHint="Opens Where I’ve been"
      onPress={() => openVisitedCountries(country.code)}
      style={styles.badge}
    >
      {content}
    </Touchable>
  );
}

function BadgeContent({ country, visits }: Badge): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.outerCircle, visits ? styles.earnedOuter : styles.unearnedOuter]}>
        <View style={[styles.innerCircle, visits ? styles.earnedInner : styles.unearnedInner]}>
          <Emoji emoji={country.flag} size={30} />
        </View>
      </View>
      {visits && visits.tripCount > 1 && (
        <View style={styles.tripCount}>
          <AppText variant="small" color="onPrimary" allowFontScaling={false} style={styles.label}>
            ×{formatNumber(visits.tripCount)}
          </AppText>
        </View>
      )}
      <AppText variant="small" color={visits ? 'label' : 'tertiaryLabel'} style={styles.label}>
        {country.name}
      </AppText>
      {visits && (
        <AppText variant="small" color="tertiaryLabel">
          {getFirstVisitYear(visits)}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { alignItems: 'center', paddingHorizontal: 1, borderRadius: RADIUS.field },
  outerCircle: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: SPACING.xs,
    padding: 2,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1.5,
  },
  earnedOuter: { borderStyle: 'solid', borderColor: colors.primaryLabel },
  unearnedOuter: { borderStyle: 'dashed', borderColor: colors.tertiaryLabel, opacity: 0.5 },
  innerCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  earnedInner: {
    borderWidth: 1,
    borderColor: colors.primaryLabel,
    backgroundColor: colors.primaryContainer,
  },
  unearnedInner: { opacity: 0.45 },
  tripCount: {
    position: 'absolute',
    top: 0,
    right: '50%',
    marginRight: -BADGE_SIZE / 2 - SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  label: { fontWeight: '700', textAlign: 'center' },
}));
