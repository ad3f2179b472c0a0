import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useZoneSelection } from '@/hooks/location/useZoneSelection';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useAppSelector } from '@/store/hooks';
import { selectShift } from '@/store/selectors';
import type { ActiveShift } from '@/types/session';

import { PickerList } from './PickerList';
import { ZoneCard } from './ZoneCard';

export function ZonePicker({ event }: { event: ActiveShift['event'] }): ReactElement {
  const { t } = useTranslator();
  const { zonesQuery, currentZoneId, openingZoneId, message, selectZone } = useZoneSelection(event);
  const hasShift = useAppSelector((state) => selectShift(state) !== null);
  // Leaving now would let the zone change under a guard who is scanning again.
  const isOpening = openingZoneId !== null;
  useAndroidBack(null, isOpening);

  return (
    <Screen isInert={isOpening}>
      <Stack.Screen options={{ gestureEnabled: !isOpening }} />
      <ScreenHeader title={t('zones.title')} subtitle={event.name} />
      {/* Outside the list, so that it shows however far down the chosen zone is. */}
      {message && (
        <View style={styles.message}>
          <Banner kind="notice" message={message} />
        </View>
      )}
      <PickerList
        query={zonesQuery}
        renderItem={(zone) => (
          <ZoneCard
            key={zone.id}
            zone={zone}
            isCurrent={zone.id === currentZoneId}
            isOpening={zone.id === openingZoneId}
            isDisabled={isOpening}
            onPress={() => selectZone(zone)}
          />
        )}
        skeleton={<Skeleton shape="row" itemCount={4} />}
        emptyIcon="map-marker-off-outline"
        emptyTitle={t('zones.empty')}
        errorTitle={t('zones.loadFailed')}
      />
      {hasShift && <ChangeEventFooter />}
    </Screen>
  );
}

function ChangeEventFooter(): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom, borderColor: colors.border }]}>
      <Text variant="caption" color={colors.textMuted} maxScale={1.2} isCentered>
        {t('zones.endsShift')}
      </Text>
      <Button
        label={t('zones.changeEvent')}
        variant="secondary"
        icon="calendar-blank-outline"
        onPress={() => router.dismissTo('/events')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
