import { statusAt } from '@hov-declare/core/declaration';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useHistory } from '../../hooks/useHistory';
import { useConnection, useProgram, useUserData } from '../../hooks/useUserData';
import strings from '../../i18n/strings';
import styles from '../../styles/HistoryScreen.styles';
import { clockTimes, platesOf } from '../../utils/format';
import AppText from '../common/AppText';
import Placeholder, { NotLoaded } from '../common/Placeholder';
import Row from '../common/Row';
import StatusBadge from '../common/StatusBadge';

const words = strings.history;

const PastDeclaration = memo(function PastDeclaration({ declaration, corridor }) {
  const navigation = useNavigation();
  const { id, startAt } = declaration;
  const { start, end, zone } = clockTimes(declaration, corridor);
  return (
    <Row
      icon="time"
      role="link"
      title={corridor.date(startAt)}
      caption={strings.common.window(start, `${end} ${zone}`)}
      onPress={() => navigation.navigate('Declaration', { id, past: declaration })}
    >
      <AppText kind="strongNote">{platesOf(declaration)}</AppText>
      <StatusBadge status={statusAt(declaration, Infinity)} />
    </Row>
  );
});

export default function HistoryList({ filters, header }) {
  const { sync } = useUserData();
  const { corridor } = useProgram();
  const { offline } = useConnection();
  const { items, nextCursor, failed, reload, retry, loadMore } = useHistory(filters);
  const pull = useAction(reload);
  const isReady = items && corridor;
  const isFiltered = Object.values(filters).some(Boolean);

  const tryAgain = corridor ? retry : sync.refresh;
  // A list that could not be brought up to date says so at the top, where its newest rows belong.
  const isOutOfDate = isReady && items.length > 0 && failed && !failed.cursor;
  const unfinished = (
    <NotLoaded failed={failed ?? (offline && !corridor)} title={words.failed} onRetry={tryAgain} />
  );
  const nothing = (
    <Placeholder
      icon="time"
      title={words.empty}
      hint={isFiltered ? words.emptyFiltered : words.emptyHint}
    />
  );
  return (
    <FlatList
      data={isReady ? items : []}
      renderItem={({ item }) => <PastDeclaration declaration={item} corridor={corridor} />}
      initialNumToRender={8}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
      refreshControl={<RefreshControl refreshing={pull.busy} onRefresh={pull.run} />}
      ListHeaderComponent={
        <>
          {header}
          {isOutOfDate && !offline && unfinished}
        </>
      }
      ListEmptyComponent={isReady && !failed ? nothing : unfinished}
      ListFooterComponent={isReady && nextCursor && !isOutOfDate ? unfinished : null}
    />
  );
}
