// A phone scales text itself.
export default 1;
