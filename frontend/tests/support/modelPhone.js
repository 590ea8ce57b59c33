// One phone's stores and services, with no screens, on a network that the test can spoil.

const pause = (delay) => new Promise((resolve) => setTimeout(resolve, delay));
const TIMEOUT = 10_000;

// What can happen to a request. `deliver` hands it to the server, and `giveUp` is the timeout.
const FAULTS = {
  none: (deliver) => deliver(),
  lostRequest: (deliver, giveUp) => giveUp(),
  lostReply: (deliver, giveUp) => deliver().then(giveUp),
  lateReply: (deliver) => deliver().then((reply) => pause(7000).then(() => reply)),
  slowRequest: (deliver) => pause(6000).then(deliver),
  lateRequest(deliver, giveUp) {
    pause(14_000).then(deliver);
    return giveUp();
  },
};
export const FAULT_NAMES = Object.keys(FAULTS);

/** A copy of the app's modules of its own. `spoil` can replace parts of the freshness rules. */
export function createPhone(spoil) {
  const app = {};
  jest.isolateModules(() => {
    const freshness = '../../src/utils/freshness';
    jest.doMock(freshness, () => {
      const actual = jest.requireActual(freshness);
      return { ...actual, ...spoil?.(actual) };
    });
    const services = ['api', 'keepSynced', 'serverClock', 'ticker', 'userData', 'foreground'];
    for (const name of services)
      Object.assign(app, jest.requireActual(`../../src/services/${name}`));
    Object.assign(app, jest.requireActual('../../src/utils/homeCards'), {
      AppState: jest.requireActual('react-native').AppState,
      AxiosError: jest.requireActual('axios').AxiosError,
    });
  });
  const [, onAppState] = app.AppState.addEventListener.mock.lastCall;
  const giveUp = () => pause(TIMEOUT).then(() => Promise.reject(new app.AxiosError('timeout')));

  const phone = {
    fault: 'none',
    isInForeground: app.isInForeground,
    setAppState: onAppState,

    /** Signs in and starts syncing. `deliver(request)` is the server. */
    async open(name, token, deliver) {
      Object.assign(phone, { fault: 'none', troubledUntil: 0 });
      onAppState('active');
      app.standIn.server.answer = (request) => FAULTS[phone.fault](() => deliver(request), giveUp);
      app.setApiToken(token);
      phone.data = await app.openUserData(name);
      const stopSync = app.keepSynced(phone.data);
      // An open Home keeps the ticker running.
      let stopTicking;
      const tick = () => (stopTicking = app.wakeAt(Infinity, tick));
      tick();
      phone.close = () => [stopSync, stopTicking, phone.data.close].forEach((stop) => stop());
    },

    cards() {
      const { stores } = phone.data;
      const [{ home }, { corridor }] = [stores.home.getState(), stores.program.getState()];
      const context = { home, corridor, now: app.serverNow(), ...stores.connection.getState() };
      return home ? app.describeHome(context) : [];
    },
  };
  return phone;
}
