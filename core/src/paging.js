import * as z from 'zod/mini';

const NOT_A_CURSOR = 'cursor must be a nextCursor from an earlier reply';

/** A place in a list of declarations: the start and id of the last one seen. */
export const cursor = z.pipe(
  z.string().check(z.regex(/^\d{1,15}\.[\w-]{1,64}$/, NOT_A_CURSOR)),
  z.transform((text) => {
    const [startAt, id] = text.split('.');
    return { startAt: Number(startAt), id };
  }),
);

/** One page of `size` declarations. `read` is asked for one more, to learn if another follows. */
export async function readPage(size, read) {
  const found = await read(size + 1);
  const last = found[size - 1];
  return {
    declarations: found.slice(0, size),
    nextCursor: found.length > size ? `${last.startAt}.${last.id}` : null,
  };
}
