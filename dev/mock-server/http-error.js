/** Thrown by a route to respond with `status`. An object `body` is sent as JSON, and a string as plain text. */
export class HttpError extends Error {
  constructor(status, body = '') {
    super(`Mock response with status=${status}`);
    this.status = status;
    this.body = body;
  }
}
