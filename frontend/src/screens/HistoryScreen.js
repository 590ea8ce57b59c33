import { useState } from 'react';
import { View } from 'react-native';
import ButtonPair from '../components/ButtonPair';
import HistoryFilterSheet, { HISTORY_FILTERS } from '../components/HistoryFilterSheet';
import HistoryList from '../components/HistoryList';
import OfflineBanner from '../components/OfflineBanner';
import Page from '../components/Page';
import strings from '../i18n/strings';
import styles from '../styles/HistoryScreen.styles';

export default function HistoryScreen() {
  const [chosen, setChosen] = useState({
    vehicleId: HISTORY_FILTERS.vehicleId.all,
    month: HISTORY_FILTERS.month.all,
  });
  const [editing, setEditing] = useState(null);
  const filters = { vehicleId: chosen.vehicleId.value, month: chosen.month.value };

  const buttons = Object.entries(chosen).map(([name, { label, value }]) => ({
    key: name,
    label,
    icon: HISTORY_FILTERS[name].icon,
    look: value ? 'solid' : 'outline',
    onPress: () => setEditing(name),
  }));
  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <ButtonPair buttons={buttons} />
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
