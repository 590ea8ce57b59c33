import AccountForm from '../components/account/AccountForm';
import strings from '../i18n/strings';

const words = strings.account;

export default function PasswordScreen() {
  return (
    <AccountForm
      title={words.changePassword}
      kind="changePassword"
      stored={{ currentPassword: '', newPassword: '' }}
      fields={{
        currentPassword: { label: words.currentPassword, kind: 'password' },
        newPassword: {
          label: words.newPassword,
          kind: 'newPassword',
          hint: strings.register.passwordHint,
        },
      }}
    />
  );
}
