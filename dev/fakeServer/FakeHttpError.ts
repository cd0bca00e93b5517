/** Thrown by a route handler to respond with the API's error shape. */
export class FakeHttpError extends Error {
  readonly body: Record<string, unknown>;

  constructor(
    readonly status: number,
    code: string,
    extraFields: Record<string, unknown> = {},
  ) {
    super(`${status} ${code}`);
    this.body = { code, message: this.message, fieldErrors: [], ...extraFields };
  }
}
