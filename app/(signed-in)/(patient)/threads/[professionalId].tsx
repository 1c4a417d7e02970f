export { ThreadScreen as default } from 'src/components/messages/ThreadScreen';
