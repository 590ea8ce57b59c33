import { statusAt } from '@hov-declare/core/declaration';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useHistory } from '../../hooks/useHistory';
import { useHome } from '../../hooks/useHome';
import strings from '../../i18n/strings';
import styles from '../../styles/HistoryScreen.styles';
import { platesOf } from '../../utils/format';
import AppText from '../common/AppText';
import Placeholder, { NotLoaded } from '../common/Placeholder';
import Row from '../common/Row';
import StatusBadge from '../common/StatusBadge';
import VirtualList from './VirtualList';

const words = strings.history;

const PastDeclaration = memo(function PastDeclaration({ declaration, corridor }) {
  const navigation = useNavigation();
  const { id, startAt, endAt } = declaration;
  return (
    <Row
      icon="time"
      role="link"
      title={corridor.date(startAt)}
      caption={words.window(
        corridor.clock(startAt),
        `${corridor.clock(endAt)} ${corridor.zone(endAt)}`,
      )}
      onPress={() => navigation.navigate('Declaration', { id, past: declaration })}
    >
      <AppText kind="strongNote">{platesOf(declaration)}</AppText>
      <StatusBadge status={statusAt(declaration, Infinity)} />
    </Row>
  );
});

export default function HistoryList({ filters, header }) {
  const { corridor, offline, sync } = useHome();
  const { items, nextCursor, error, reload, loadMore } = useHistory(filters);
  const isReady = items && corridor;
  const isFiltered = Object.values(filters).some(Boolean);

  function retry() {
    sync.refresh();
    return nextCursor ? loadMore() : reload();
  }
  const unfinished = (
    <NotLoaded failed={error ?? (offline && !corridor)} title={words.failed} onRetry={retry} />
  );
  const nothing = (
    <Placeholder
      icon="time"
      title={words.empty}
      hint={isFiltered ? words.emptyFiltered : words.emptyHint}
    />
  );
  return (
    <VirtualList
      data={isReady ? items : []}
      renderItem={({ item }) => <PastDeclaration declaration={item} corridor={corridor} />}
      initialNumToRender={8}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={isReady && !error ? nothing : unfinished}
      ListFooterComponent={isReady && items.length > 0 && (nextCursor || error) ? unfinished : null}
    />
  );
}
