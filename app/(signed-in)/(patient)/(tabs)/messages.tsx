export { MessagesScreen as default } from 'src/components/messages/MessagesScreen';
