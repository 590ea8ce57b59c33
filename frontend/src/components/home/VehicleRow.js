import { colors, tones } from '../../theme/theme';
import { vehicleCaption } from '../../utils/format';
import AppText from '../common/AppText';
import Row from '../common/Row';
import CardActions from './CardActions';
import CardNotes from './CardNotes';

// Icon, well, status colour, and what comes between the status and its detail.
const LOOKS = {
  scheduled: ['calendar', tones.info, colors.teal, '\n'],
  ended: ['car-sport', tones.info, colors.amber, ' · '],
  none: ['car-sport', tones.info, colors.text, ' · '],
  pending: ['hourglass', tones.warning, colors.amber, ': '],
  rejected: ['alert-circle', tones.danger, colors.red, ': '],
};

/** The card of a vehicle that has no countdown. */
export default function VehicleRow({ card, onOpen, onAction }) {
  const { vehicle, state, notes } = card;
  const [icon, tone, color, joint] = LOOKS[state === 'unverified' ? vehicle.verification : state];
  return (
    <Row
      testID={`card-${vehicle.plate}`}
      role="link"
      label={card.spoken}
      title={vehicle.plate}
      caption={vehicleCaption(vehicle)}
      onPress={onOpen}
      footer={card.cancel && <CardActions card={card} onAction={onAction} />}
      {...{ icon, tone }}
    >
      <AppText kind="note">
        <AppText kind="strongNote" color={color}>
          {card.status}
        </AppText>
        {joint + card.detail}
      </AppText>
      <CardNotes notes={notes} ink={colors.text} />
    </Row>
  );
}
