import strings from '../../i18n/strings';
import ButtonRow from '../common/ButtonRow';

export default function CardActions({ card, tone, onAction }) {
  const button = (action, icon, look) =>
    card[action] && {
      label: strings.home[action],
      disabled: card[action] === 'disabled',
      onPress: () => onAction(action),
      ...{ icon, look, tone },
    };
  const extendLook = card.state === 'active' ? 'solid' : 'outline';
  const buttons = [
    button('extend', 'add-circle', extendLook),
    button('cancel', 'close-circle-outline', 'outline'),
  ];
  return card.cancel ? <ButtonRow buttons={buttons} /> : null;
}
