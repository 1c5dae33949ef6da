// Who may do what. A cell is `ok`, or the status of the refusal. Each `:name` is a value of `params`
// in scenario.js, which also describes the roles.
import { parseTable } from './roles.js';

// Each role signs in with its own address. The store notification is unsigned.
const PUBLIC_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /app/:screen
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /static/:fileName
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /health
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /.well-known/apple-app-site-association
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /.well-known/assetlinks.json
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /terms
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /privacy
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /child-safety
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /delete-account
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /delete-account
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /report-profile
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /report-profile
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /auth/signup
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /auth/password-reset
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 POST /auth/login
400 400 400 400 400 400 400 400 400 400 400 POST /stores/apple/notifications
404 404 404 404 404 404 404 404 404 404 404 GET /socket
`);

// The token in the link is the credential, so the session makes no difference.
export const LINK_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /verify/:verifyToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /verify/:verifyToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /verify/:verifyToken/cancel
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /reset-password/:resetToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /reset-password/:resetToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /delete-account/:deletionToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /delete-account/:deletionToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /export/:exportToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /export/:exportToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /unsubscribe/:unsubscribeToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /unsubscribe/:unsubscribeToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /consent/:consentToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /consent/:consentToken/confirm
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /consent/:consentToken/take-down
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /handover/:handoverToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /handover/:handoverToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /wali-invitation/:waliToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /wali-invitation/:waliToken
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok POST /wali-invitation/:waliToken/decline
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /files/:fileToken/:rendition
`);

// Each role acts on its own account. The block and the media are the owner's.
const ACCOUNT_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 GET /auth/me
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 POST /auth/logout
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 POST /auth/verify-email
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 POST /auth/verify-email/resend
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 PUT /auth/email
401  ok  ok  ok  ok  ok  ok  ok  ok  ok 401 PATCH /account
401 403  ok  ok  ok  ok  ok  ok  ok  ok 401 DELETE /account
401 403  ok  ok  ok  ok  ok  ok  ok  ok 401 POST /account/export
401 403  ok  ok  ok  ok  ok  ok  ok 403 401 PUT /account/password
401 403  ok  ok  ok  ok  ok  ok  ok 403 401 POST /account/receipts
401 403  ok  ok  ok  ok  ok  ok  ok 403 401 GET /account/blocks
401 403 404 404 404  ok 404 404 404 403 401 DELETE /account/blocks/:blockId
401 403  ok  ok  ok  ok  ok 403 403 403 401 POST /profiles
401 403  ok  ok  ok  ok  ok 403 403 403 401 POST /media
401 403  ok 404  ok  ok  ok 404 404 403 401 GET /media/:photoKey
401 403 404 404  ok  ok 404  ok 404 403 401 GET /media/:voiceNoteKey
401 403 404 404 404 404 404 404 404 403 401 GET /media/:selfieKey
`);

// Each role tries to act for one of the owner's profiles.
const OWNER_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
401 403 403 403 403  ok 403 403 403 403 401 DELETE /profiles/:profileId
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/preview
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/details
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/photos
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/position
401 403 403 403 403  ok 403 403 403 403 401 PATCH /profiles/:profileId/visibility
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/activity
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/verification/pose
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/verification
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/discover
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/filters
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/filters
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/members/:strangerId
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/members/:strangerId/visit
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/members/:strangerId/like
401 403 403 403 403  ok 403 403 403 403 401 DELETE /profiles/:profileId/members/:strangerId/like
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/members/:strangerId/block
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/members/:strangerId/report
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/explore
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/explore/likes
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/explore/visits
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/explore/interests
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/explore/liked
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/explore/likes/seen
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/explore/visits/seen
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/explore/interests/seen
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/interests
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/interests/allowance
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/interests/received
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/interests/sent
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/interests/:receivedId/accept
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/interests/:receivedId/decline
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/interests/:sentId/withdraw
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/chats
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/chats/:chatId
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/chats/:chatId/messages
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/chats/:chatId/end
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:profileId/chats/:chatId/reveal
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:profileId/walis
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:profileId/walis
401 403 403 403 403  ok 403 403 403 403 401 DELETE /profiles/:profileId/walis/:linkId
401 403 403 403 403  ok 403 403 403 403 401 GET /profiles/:sisterId/invitations
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:sisterId/invitations/consent
401 403 403 403 403  ok 403 403 403 403 401 DELETE /profiles/:sisterId/invitations/consent
401 403 403 403 403  ok 403 403 403 403 401 PUT /profiles/:sisterId/invitations/handover
401 403 403 403 403  ok 403 403 403 403 401 DELETE /profiles/:sisterId/invitations/handover
401 403 403 403 403  ok 403 403 403 403 401 POST /profiles/:sisterId/handover
`);

// Each role acts for its own profile, and names the owner's profile or one of her records.
const CONTACT_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
401 403  ok 404  ok 404  ok 403 403 403 401 GET /profiles/:ownId/members/:profileId
401 403  ok 404  ok 404  ok 403 403 403 401 POST /profiles/:ownId/members/:profileId/visit
401 403  ok 404  ok 404  ok 403 403 403 401 PUT /profiles/:ownId/members/:profileId/like
401 403  ok  ok  ok 404  ok 403 403 403 401 PUT /profiles/:ownId/members/:profileId/block
401 403  ok  ok  ok 404  ok 403 403 403 401 POST /profiles/:ownId/members/:profileId/report
401 403  ok 404 409 404  ok 403 403 403 401 POST /profiles/:ownId/interests
401 403 404 404 404  ok 404 403 403 403 401 POST /profiles/:ownId/interests/:receivedId/accept
401 403 404 404 404  ok 404 403 403 403 401 POST /profiles/:ownId/interests/:receivedId/decline
401 403 404 404 404  ok 404 403 403 403 401 POST /profiles/:ownId/interests/:sentId/withdraw
401 403 404 404 404  ok 404 403 403 403 401 DELETE /profiles/:ownId/walis/:linkId
401 403 404 404  ok  ok 404 403 403 403 401 GET /profiles/:ownId/chats/:chatId
401 403 404 404  ok  ok 404 403 403 403 401 GET /profiles/:ownId/chats/:chatId/messages
401 403 404 404  ok  ok 404 403 403 403 401 POST /profiles/:ownId/chats/:chatId/end
401 403 404 404 400  ok 404 403 403 403 401 PUT /profiles/:ownId/chats/:chatId/reveal
`);

// Someone without a ward gets an empty list.
const WALI_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
401 403  ok  ok  ok  ok  ok  ok  ok 403 401 GET /wali/chats
401 403 404 404 404 404 404  ok 404 403 401 GET /wali/chats/:chatId
401 403 404 404 404 404 404  ok 404 403 401 GET /wali/chats/:chatId/messages
401 403 404 404 404 404 404  ok 404 403 401 POST /wali/chats/:chatId/end
401 403 404 404 404 404 404  ok 404 403 401 GET /wali/chats/:chatId/suitor
401 403 404 404 404 404 404  ok 404 403 401 POST /wali/chats/:chatId/report
401 403 404 404 404 404 404  ok 404 403 401 DELETE /wali/wards/:linkId
`);

// 401 also stands for a redirect to the console's sign-in page.
const CONSOLE_ROUTES = parseTable(`
out unv str blk par own fmr wal rev sus mod
 ok  ok  ok  ok  ok  ok  ok  ok  ok  ok  ok GET /console/sign-in
401 401 401 401 401 401 401 401 401 401  ok POST /console/sign-in
401 401 401 401 401 401 401 401 401 401  ok POST /console/sign-out
401 401 401 401 401 401 401 401 401 401  ok GET /console
401 401 401 401 401 401 401 401 401 401  ok GET /console/
401 401 401 401 401 401 401 401 401 401  ok GET /console/log
401 401 401 401 401 401 401 401 401 401  ok GET /console/media/:consoleMediaToken
401 401 401 401 401 401 401 401 401 401  ok GET /console/verifications
401 401 401 401 401 401 401 401 401 401  ok GET /console/verifications/:attemptId
401 401 401 401 401 401 401 401 401 401  ok POST /console/verifications/:attemptId/approve
401 401 401 401 401 401 401 401 401 401  ok POST /console/verifications/:attemptId/reject
401 401 401 401 401 401 401 401 401 401  ok GET /console/reports
401 401 401 401 401 401 401 401 401 401  ok GET /console/reports/:reportId
401 401 401 401 401 401 401 401 401 401  ok POST /console/reports/:reportId/link
401 401 401 401 401 401 401 401 401 401  ok POST /console/reports/:reportId/decision
401 401 401 401 401 401 401 401 401 401  ok GET /console/suspensions
401 401 401 401 401 401 401 401 401 401  ok POST /console/suspensions/:suspendedId/reinstate
`);

export const ROUTE_TABLE = [
  ...PUBLIC_ROUTES,
  ...LINK_ROUTES,
  ...ACCOUNT_ROUTES,
  ...OWNER_ROUTES,
  ...CONTACT_ROUTES,
  ...WALI_ROUTES,
  ...CONSOLE_ROUTES,
];
