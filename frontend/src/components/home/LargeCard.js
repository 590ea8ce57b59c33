import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/LargeCard.styles';
import { heroes, inverse } from '../../theme/theme';
import { vehicleCaption } from '../../utils/format';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Tappable from '../common/Tappable';
import CardActions from './CardActions';
import CardNotes from './CardNotes';
import Countdown from './Countdown';

const BADGE_ICONS = { active: 'checkmark-circle', pending: 'hourglass' };

/** A pending or active card. To a screen reader it is one sentence, and then its buttons. */
export default function LargeCard({ card, onOpen, onAction }) {
  const { vehicle, state, zone } = card;
  const { isLarge } = useTextScale();
  const palette = heroes[state];
  return (
    <View
      testID={`card-${vehicle.plate}`}
      style={[styles.hero, { backgroundColor: palette.ground }]}
    >
      <Tappable
        role="link"
        label={card.spoken}
        disabled={!onOpen}
        onPress={onOpen}
        style={styles.face}
      >
        <View style={[styles.head, isLarge && styles.stackedHead]}>
          <View style={styles.names}>
            <AppText kind="heading" color={palette.ink} style={styles.plate}>
              {vehicle.plate}
            </AppText>
            <AppText kind="note" color={palette.ink}>
              {vehicleCaption(vehicle)}
            </AppText>
          </View>
          <Badge large label={card.status} icon={BADGE_ICONS[state]} tone={inverse(palette)} />
        </View>
        <Countdown countdown={card.countdown} palette={palette} />
        <AppText kind={isLarge ? 'heading' : 'title'} color={palette.ink} center>
          {card.detail}
          {zone && <AppText kind="strongNote" color={palette.ink}>{` ${zone}`}</AppText>}
        </AppText>
        <CardNotes notes={card.notes} ink={palette.ink} />
      </Tappable>
      <CardActions card={card} tone={inverse(palette)} onAction={onAction} />
    </View>
  );
}
