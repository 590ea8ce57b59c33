import { statusAt } from '@hov-declare/core/declaration';
import { declarationFromWire } from '@hov-declare/core/wire';
import { useCallback } from 'react';
import AppText from '../components/common/AppText';
import Labelled from '../components/common/Labelled';
import Notice from '../components/common/Notice';
import OfflineBanner from '../components/common/OfflineBanner';
import Page from '../components/common/Page';
import { NotLoaded } from '../components/common/Placeholder';
import StatusBadge from '../components/common/StatusBadge';
import { useHome } from '../hooks/useHome';
import { useRemote } from '../hooks/useRemote';
import { useStatusNow } from '../hooks/useServerNow';
import strings from '../i18n/strings';
import { api } from '../services/api';

const words = strings.detail;

function factsOf(declaration, { stamp, dayTimeAndZone }) {
  const { vehicles, occupants, createdAt, startAt, endAt, cancelledAt, extensions } = declaration;
  return [
    [words.vehicles, vehicles.map(words.vehicle).join('\n')],
    [words.start, stamp(startAt)],
    [words.end, stamp(endAt)],
    [words.occupants, String(occupants)],
    [words.declaredAt, stamp(createdAt)],
    ...extensions.map(({ at, oldEndAt, newEndAt }, index) => [
      words.extension(index + 1),
      words.extended(stamp(at), dayTimeAndZone(oldEndAt, at), dayTimeAndZone(newEndAt, at)),
    ]),
    ...(cancelledAt === null ? [] : [[words.cancelledAt, stamp(cancelledAt)]]),
    [words.reference, declaration.id],
  ];
}

export default function DeclarationScreen({ navigation, route }) {
  const { id, past } = route.params;
  const { home, corridor } = useHome();
  const now = useStatusNow();
  // A past declaration never changes. A live one follows Home, and is fetched once it leaves it.
  const known = past ?? home.declarations.find((declaration) => declaration.id === id);
  const load = useCallback(() => api.declaration(id).then(declarationFromWire), [id]);
  const fetched = useRemote(known ? undefined : load);
  const declaration = known ?? fetched.data;
  const status = declaration && statusAt(declaration, past ? Infinity : now);

  return (
    <Page title={words.title} onBack={navigation.goBack}>
      {declaration ? (
        <>
          {!past && <OfflineBanner />}
          <StatusBadge large status={status} />
          <Notice>{status === 'cancelled' && words.neverStarted}</Notice>
          {factsOf(declaration, corridor).map(([label, fact]) => (
            <Labelled key={label} label={label}>
              <AppText selectable>{fact}</AppText>
            </Labelled>
          ))}
        </>
      ) : (
        <NotLoaded
          failed={fetched.error}
          title={words.failed}
          hint={fetched.error?.message}
          onRetry={fetched.retry}
        />
      )}
    </Page>
  );
}
