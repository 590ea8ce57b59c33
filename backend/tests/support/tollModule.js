// A TOLL_MODULE as a toll program might write it. Its errors quote the question, as real ones do.
async function ask(question) {
  const body = JSON.stringify(question);
  const reply = await fetch(process.env.TOLL_SERVICE_URL, { method: 'POST', body });
  if (!reply.ok) throw new Error(`${reply.status} for ${body}`);
  return reply.json();
}

export const createTollProgram = () => ({ checkPair: ask, checkLogin: ask });
