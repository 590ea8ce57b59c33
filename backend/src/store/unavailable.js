/** The database cannot answer just now. The same request may work a moment later. */
export class StoreUnavailable extends Error {
  constructor(cause) {
    super(`The database is not answering: ${cause.message || cause.code}`, { cause });
    this.code = 'STORE_UNAVAILABLE';
  }
}
