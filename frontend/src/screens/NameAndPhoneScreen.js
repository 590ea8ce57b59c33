import AccountForm from '../components/account/AccountForm';
import { useHome } from '../hooks/useHome';
import strings from '../i18n/strings';

export default function NameAndPhoneScreen() {
  const { user } = useHome();
  return (
    <AccountForm
      title={strings.account.details}
      doneMessage={strings.account.saved}
      initial={{ name: user.name, phone: user.phone }}
      // A toll-website user starts with no number, and need not give one.
      prepare={({ name, phone }) => (phone === user.phone ? { name } : { name, phone })}
      fields={{
        name: { label: strings.register.name, kind: 'name' },
        phone: { label: strings.register.phone, kind: 'phone' },
      }}
    />
  );
}
