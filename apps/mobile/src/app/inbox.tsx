export { InboxScreen as default } from '../features/invites/InboxScreen';
