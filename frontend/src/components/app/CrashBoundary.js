import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import strings from '../../i18n/strings';
import { bugFound } from '../../services/errors';
import { tones } from '../../theme/theme';
import Page from '../common/Page';
import Placeholder from '../common/Placeholder';

const words = strings.crash;

function CrashPage({ resetErrorBoundary }) {
  return (
    <Page title={strings.common.appName}>
      <Placeholder
        icon="alert-circle"
        tone={tones.danger}
        title={words.title}
        hint={words.hint}
        action={{ label: words.restart, icon: 'home', onPress: resetErrorBoundary }}
      />
    </Page>
  );
}

function CatchBugs({ children }) {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => bugFound.subscribe(showBoundary), [showBoundary]);
  return children;
}

/** Shows a programming error for what it is, with a way back. */
export default function CrashBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashPage}>
      <CatchBugs>{children}</CatchBugs>
    </ErrorBoundary>
  );
}
