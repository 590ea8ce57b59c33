import PreparedApp from './PreparedApp';

// A phone has all of the code already, as bytecode.
export const loadApp = async () => ({ default: PreparedApp });
