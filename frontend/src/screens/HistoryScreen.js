import { useState } from 'react';
import { View } from 'react-native';
import ButtonRow from '../components/common/ButtonRow';
import HistoryFilterSheet, { HISTORY_FILTERS } from '../components/history/HistoryFilterSheet';
import HistoryList from '../components/history/HistoryList';
import OfflineBanner from '../components/common/OfflineBanner';
import Page from '../components/common/Page';
import strings from '../i18n/strings';
import styles from '../styles/HistoryScreen.styles';

export default function HistoryScreen() {
  const [chosen, setChosen] = useState({
    vehicle: HISTORY_FILTERS.vehicle.all,
    month: HISTORY_FILTERS.month.all,
  });
  const [editing, setEditing] = useState(null);
  const filters = { ...chosen.vehicle.query, ...chosen.month.query };

  const buttons = Object.entries(chosen).map(([name, { label, query }]) => ({
    key: name,
    label,
    icon: HISTORY_FILTERS[name].icon,
    look: query ? 'solid' : 'outline',
    onPress: () => setEditing(name),
  }));
  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <ButtonRow buttons={buttons} />
    </View>
  );

  function choose(option) {
    setChosen({ ...chosen, [editing]: option });
    setEditing(null);
  }
  return (
    <Page inTabs list title={strings.history.title}>
      <HistoryList key={JSON.stringify(filters)} filters={filters} header={header} />
      {editing && (
        <HistoryFilterSheet
          filter={HISTORY_FILTERS[editing]}
          chosen={chosen[editing]}
          onChoose={choose}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
