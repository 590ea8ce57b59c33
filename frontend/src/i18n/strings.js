// The app's own words, by area. Refusals are worded in core, beside their rules.
import * as account from './account';
import * as declaring from './declaring';
import * as general from './general';
import * as home from './home';
import * as records from './records';
import * as writes from './writes';

export default { ...general, ...account, ...home, ...declaring, ...records, ...writes };
