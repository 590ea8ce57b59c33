import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styles from '../../styles/HomeScreen.styles';
import surfaces from '../../styles/surfaces.styles';
import { ringSizeFor } from '../../utils/ringSize';
import { MaxTextScale } from '../common/AppText';
import BriefCover from '../common/BriefCover';
import LargeCard from './LargeCard';
import VehicleRow from './VehicleRow';

const SETTLING_MS = 600;

/** The large card, then the rows. For a moment after any has moved, they ignore taps. */
export default function CardList({ cards, actions, roomBelow, onAction, onChoose }) {
  const [large, ...rows] = cards;
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - roomBelow;

  const beat = cards.find(({ countdown }) => countdown)?.countdown.to;
  const arrangement = `${cards.map(({ vehicle }) => vehicle.id)} ${actions.map(({ name }) => name)}`;
  const [seen, setSeen] = useState({ arrangement, moves: 0 });
  if (seen.arrangement !== arrangement) setSeen({ arrangement, moves: seen.moves + 1 });

  return (
    <MaxTextScale value={2}>
      <View style={styles.list}>
        <LargeCard
          key={large.vehicle.id}
          card={large}
          ringSize={ringSizeFor(large, rows, height)}
          {...{ actions, onAction }}
        />
        {rows.map((card) => (
          <VehicleRow key={card.vehicle.id} card={card} beat={beat} onChoose={onChoose} />
        ))}
        {seen.moves > 0 && (
          <BriefCover key={seen.moves} duration={SETTLING_MS} style={surfaces.fill} />
        )}
      </View>
    </MaxTextScale>
  );
}
