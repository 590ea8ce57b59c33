// Well inside the app's 10 s timeout, so a silent toll system cannot hold up a declaration.
const DEADLINE_MS = 3000;

function inTime(answer) {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The toll program did not answer')), DEADLINE_MS);
  });
  return Promise.race([answer, deadline]).finally(() => clearTimeout(timer));
}

/** The toll program, with silence counted as "cannot answer". */
export const withDeadline = (toll) => ({
  checkPair: async (pair) => inTime(toll.checkPair(pair)),
  checkLogin: async (login) => inTime(toll.checkLogin(login)),
});
