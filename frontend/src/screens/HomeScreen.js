import { useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ButtonRow from '../components/common/ButtonRow';
import Discs from '../components/common/Discs';
import CancelSheet from '../components/home/CancelSheet';
import DemoSheet from '../components/home/DemoSheet';
import ExtendSheet from '../components/home/ExtendSheet';
import Greeting from '../components/home/Greeting';
import LargeCard from '../components/home/LargeCard';
import VehicleRow from '../components/home/VehicleRow';
import OfflineBanner from '../components/common/OfflineBanner';
import VehiclesPlaceholder from '../components/vehicles/VehiclesPlaceholder';
import { useAction } from '../hooks/useAction';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useHome, useRefreshOnFocus } from '../hooks/useHome';
import { useStatusNow } from '../hooks/useServerNow';
import { useTextScale } from '../hooks/useTextScale';
import strings from '../i18n/strings';
import styles from '../styles/HomeScreen.styles';
import { colors } from '../theme/theme';
import { describeHome } from '../utils/homeCards';

export default function HomeScreen({ navigation }) {
  const { home, corridor, offline, sync } = useHome();
  const now = useStatusNow();
  const insets = useSafeAreaInsets();
  const { isLarge } = useTextScale();
  const pull = useAction(sync.refresh);
  const [sheet, setSheet] = useState({});
  const cards = home ? describeHome(home, now, { corridor, offline }) : [];
  useRefreshOnFocus();
  useAnnouncements(cards);

  // A sheet follows its declaration as it is now, and goes if another phone cancels it.
  const changing = home?.declarations.find(
    ({ id, cancelledAt }) => id === sheet.id && cancelledAt === null,
  );
  const closeSheet = () => setSheet({});

  function drawCard(card) {
    const { vehicle, declarationId: id, state } = card;
    const Card = card.countdown ? LargeCard : VehicleRow;
    const destination =
      (id && ['Declaration', { id }]) ||
      (state === 'unverified' && ['VehicleForm', { id: vehicle.id }]);
    function openSheet(kind) {
      setSheet({ kind, id });
      sync.refresh();
    }
    return (
      <Card
        key={vehicle.id}
        card={card}
        onOpen={destination ? () => navigation.navigate(...destination) : undefined}
        onAction={openSheet}
      />
    );
  }

  const declareButton = (label, icon, look, isScheduled) => ({
    ...{ label, icon, look },
    disabled: offline,
    onPress: () => navigation.navigate('Declare', { isScheduled }),
  });
  const footer = cards.length > 0 && (
    <ButtonRow
      style={!isLarge && styles.footer}
      buttons={[
        declareButton(strings.home.declare, 'people', 'solid', false),
        declareButton(strings.home.schedule, 'calendar-outline', 'outline', true),
      ]}
    />
  );
  const greeting = <Greeting now={now} onDemo={() => setSheet({ kind: 'demo' })} />;

  // Under large text the cards get the whole screen, and the greeting and footer follow them.
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <Discs color={colors.discOnWhite} />
      <View style={styles.top}>
        {!isLarge && greeting}
        <OfflineBanner />
      </View>
      <ScrollView
        contentContainerStyle={styles.cards}
        refreshControl={<RefreshControl refreshing={pull.busy} onRefresh={pull.run} />}
      >
        <VehiclesPlaceholder failureTitle={strings.home.failed}>
          {cards.map(drawCard)}
        </VehiclesPlaceholder>
        {isLarge && footer}
        {isLarge && greeting}
      </ScrollView>
      {!isLarge && footer}
      {changing && sheet.kind === 'extend' && (
        <ExtendSheet declaration={changing} onClose={closeSheet} />
      )}
      {changing && sheet.kind === 'cancel' && (
        <CancelSheet declaration={changing} onClose={closeSheet} />
      )}
      {sheet.kind === 'demo' && <DemoSheet onClose={closeSheet} />}
    </View>
  );
}
