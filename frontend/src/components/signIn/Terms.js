import strings from '../../i18n/strings';
import AppText from '../common/AppText';
import Choice from '../common/Choice';
import Labelled from '../common/Labelled';

export default function Terms({ value, onChange, error }) {
  return (
    <Labelled label={strings.terms.title} error={error}>
      {strings.terms.points.map((point, index) => (
        <AppText key={point} kind="note">{`${index + 1}. ${point}`}</AppText>
      ))}
      <Choice label={strings.terms.accept} value={value} onChange={onChange} />
    </Labelled>
  );
}
