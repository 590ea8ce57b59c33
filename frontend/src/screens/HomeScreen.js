import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Discs from '../components/common/Discs';
import Failure from '../components/common/Failure';
import OfflineBanner from '../components/common/OfflineBanner';
import CancelSheet from '../components/home/CancelSheet';
import CardList from '../components/home/CardList';
import DemoSheet from '../components/home/DemoSheet';
import ExtendSheet from '../components/home/ExtendSheet';
import Greeting from '../components/home/Greeting';
import HomeFooter from '../components/home/HomeFooter';
import UsualTrips from '../components/home/UsualTrips';
import ReminderOffer from '../components/reminders/ReminderOffer';
import VehiclesPlaceholder from '../components/vehicles/VehiclesPlaceholder';
import { useAction } from '../hooks/useAction';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useBrowserBack } from '../hooks/useBrowserBack';
import { useChosenCard } from '../hooks/useChosenCard';
import { useRefreshOnFocus } from '../hooks/useRefresh';
import { useHomeNow } from '../hooks/useServerNow';
import { useTextScale } from '../hooks/useTextScale';
import { useDraft, useProgram, useUserData, useUsualTrips } from '../hooks/useUserData';
import strings from '../i18n/strings';
import { useReminderStore } from '../services/reminders';
import { openWebsite } from '../services/website';
import styles from '../styles/HomeScreen.styles';
import { colors } from '../theme/theme';
import { describeHome } from '../utils/homeCards';
import { nextUsualTrips } from '../utils/usualTrips';

const OFFER_HEIGHT = 170;

const canDeclare = ({ actions }) => actions.some(({ name }) => name === 'declare');

export default function HomeScreen({ navigation }) {
  const { sync } = useUserData();
  const { program } = useProgram();
  const { usualTrips, lastUsed } = useUsualTrips();
  const context = useHomeNow();
  const { home, now, corridor, canWrite } = context;
  const [cards, chooseCard] = useChosenCard(home ? describeHome(context, lastUsed) : []);
  const [sheet, setSheet] = useState({});
  const pull = useAction(sync.refresh);
  const tollWebsite = useAction(() => openWebsite(program.websiteUrl));
  const insets = useSafeAreaInsets();
  const { isLarge, isShort } = useTextScale();
  const isCramped = isShort || isLarge;
  const scroller = useRef(null);
  useRefreshOnFocus();
  useAnnouncements(cards);

  const [large] = cards;
  const isAnyLive = cards.some(({ isLive }) => isLive);
  const hasDeclared = Boolean(useDraft().lastDuration) && isAnyLive;
  const offersReminders = useReminderStore(({ setting }) => setting === 'notAsked') && hasDeclared;
  const closeSheet = () => setSheet({});
  useBrowserBack(Boolean(sheet.name), closeSheet);
  const openForm = (params) => navigation.navigate('Declare', params);

  function act(name, minutes) {
    const { vehicle, declaration } = large;
    if (name === 'tollWebsite') tollWebsite.run();
    else if (name === 'openVehicle') navigation.navigate('VehicleForm', { id: vehicle.id });
    else if (name === 'changeTime') openForm({ isScheduled: true, changing: declaration });
    else if (name === 'declare' || name === 'schedule') {
      openForm({ isScheduled: name === 'schedule', vehicleId: vehicle.id });
    } else {
      setSheet({ name, declaration, minutes });
      sync.refresh();
    }
  }

  function opener({ state, declaration }) {
    if (state === 'unverified') return () => act('openVehicle');
    const id = declaration?.id;
    return id && (() => navigation.navigate('Declaration', { id }));
  }

  function enlarge(vehicleId) {
    chooseCard(vehicleId);
    scroller.current.scrollTo({ y: 0, animated: false });
  }

  const book = ({ vehicle, ...usualTrip }) =>
    openForm({ isScheduled: true, vehicleId: vehicle.id, usualTrip });

  const greeting = <Greeting onDemo={() => setSheet({ name: 'demo' })} />;
  const footer = large && (isAnyLive || !canDeclare(large)) && (
    <HomeFooter
      {...{ cards, canWrite }}
      style={!isCramped && styles.fixedFooter}
      onAction={(name) =>
        openForm({
          isScheduled: name === 'schedule',
          vehicleId: canDeclare(large) ? large.vehicle.id : undefined,
        })
      }
    />
  );

  // Where room is short the cards come first, and the footer scrolls with them.
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <Discs color={colors.discOnWhite} />
      <OfflineBanner style={styles.banner} />
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl refreshing={pull.busy} onRefresh={pull.run} />}
      >
        {!isLarge && greeting}
        {large ? (
          <CardList
            cards={cards}
            actions={footer && canDeclare(large) ? [] : large.actions}
            onOpen={opener(large)}
            onAction={act}
            onChoose={enlarge}
            roomBelow={offersReminders ? OFFER_HEIGHT : 0}
          />
        ) : (
          <VehiclesPlaceholder failureTitle={strings.home.failed} />
        )}
        <Failure error={tollWebsite.error} />
        {hasDeclared && <ReminderOffer />}
        {isCramped && footer}
        <UsualTrips
          {...{ now, corridor }}
          trips={cards
            .filter(canDeclare)
            .flatMap(({ vehicle }) => nextUsualTrips(vehicle, usualTrips, now, corridor))}
          disabled={!canWrite}
          onBook={book}
        />
        {isLarge && greeting}
      </ScrollView>
      {!isCramped && footer}
      {sheet.name === 'extend' && (
        <ExtendSheet opened={sheet.declaration} firstMinutes={sheet.minutes} onClose={closeSheet} />
      )}
      {sheet.name === 'cancel' && <CancelSheet opened={sheet.declaration} onClose={closeSheet} />}
      {sheet.name === 'demo' && (
        <DemoSheet declaration={large?.declaration} now={now} onClose={closeSheet} />
      )}
    </View>
  );
}
