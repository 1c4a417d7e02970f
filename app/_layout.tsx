export { Slot as default } from 'expo-router';
export { CrashPage as ErrorBoundary } from 'src/components/navigation/CrashPage';
