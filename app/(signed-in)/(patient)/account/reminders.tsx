export { ReminderHelpScreen as default } from 'src/components/reminders/ReminderHelpScreen';
