import { OutgoingMessage } from 'node:http';
import helmet from 'helmet';

// TLS ends at the proxy in front, and the demo has none, so requests are not upgraded here.
const protect = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

const sample = new OutgoingMessage();
protect({}, sample, () => {});

/** Helmet's headers. They are the same on every reply, so they are worked out once. */
export const SECURITY_HEADERS = { ...sample.getHeaders() };
