/** Every error code with its HTTP status. docs/api.md lists the causes and the `params`. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthorized: 401,
  accountRequired: 403,
  notMember: 403,
  notHost: 403,
  joinNotAllowed: 403,
  approvalPending: 403,
  notFriends: 403,
  notModerator: 403,
  ownContent: 403,
  customGameNotFound: 404,
  gameLocked: 403,
  passRequired: 403,
  routeNotFound: 404,
  gameNotFound: 404,
  tableNotFound: 404,
  matchNotFound: 404,
  playerNotFound: 404,
  inviteNotFound: 404,
  friendRequestNotFound: 404,
  alreadyFriends: 409,
  friendLimitReached: 409,
  houseRuleSetLimitReached: 409,
  tableFull: 409,
  seatTaken: 409,
  alreadySeated: 409,
  alreadyInMatch: 409,
  matchInProgress: 409,
  matchNotInProgress: 409,
  matchPaused: 409,
  notPrivateTable: 409,
  tooManyPlayers: 409,
  tooManyDisplays: 409,
  takeoverNotAllowed: 409,
  requestWithdrawn: 409,
  botsNeeded: 409,
  playerNotIdle: 409,
  nonceRejected: 409,
  stalePrompt: 409,
  reportsResolved: 409,
  draftConflict: 409,
  gameLimitReached: 409,
  reviewLimitReached: 409,
  gameStatusChanged: 409,
  alreadyReported: 409,
  purchasePending: 409,
  purchaseClaimed: 409,
  codeExpired: 410,
  tableClosed: 410,
  purchaseInactive: 410,
  payloadTooLarge: 413,
  codeIncorrect: 422,
  nameTooShort: 422,
  nameTooLong: 422,
  nameInvalid: 422,
  nameNotAllowed: 422,
  ownFriendCode: 422,
  invalidSeat: 422,
  invalidSeatCount: 422,
  invalidHouseRules: 422,
  illegalMove: 422,
  invalidGameText: 422,
  textNotAllowed: 422,
  invalidCustomRules: 422,
  rulesTooSlow: 422,
  testMatchRequired: 422,
  receiptInvalid: 422,
  rateLimited: 429,
  internalError: 500,
  mailUnavailable: 503,
  serverBusy: 503,
  purchasesUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export type ErrorParams = Record<string, unknown>;

export interface ErrorDetail {
  code: ErrorCode;
  /** For `illegalMove`, `params.reason` is the engine's `Message`. */
  params: ErrorParams;
}

export interface ErrorResponse {
  error: ErrorDetail;
}
