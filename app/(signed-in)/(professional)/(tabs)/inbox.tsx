export { InboxScreen as default } from 'src/components/messages/InboxScreen';
