/** Every reason that the server gives for a no, with its HTTP status. The phone words them. */
export const refusalStatus = {
  invalid: 400,
  wrongCode: 400,
  wrongPassword: 400,
  wrongDomain: 400,
  signedOut: 401,
  notAllowed: 403,
  notMember: 403,
  noCompany: 404,
  notFound: 404,
  projectArchived: 409,
  missingRecord: 409,
  alreadyInvited: 409,
  lastAdmin: 409,
  tooLarge: 413,
  wrongFileType: 415,
  tooManyTries: 429,
  serverFault: 500,
  mailFailed: 502,
} as const;

export type RefusalCode = keyof typeof refusalStatus;

export interface Refusal {
  code: RefusalCode;
  /** The path of the value at fault, such as `gauge.wetDensity`. */
  field?: string;
}

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(code: RefusalCode, details: Omit<Refusal, "code"> = {}) {
    super(code);
    this.refusal = { ...details, code };
  }
}
