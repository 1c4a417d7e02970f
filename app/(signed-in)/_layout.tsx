export { SignedInOnly as default } from 'src/components/navigation/SignedInOnly';
export { CrashPage as ErrorBoundary } from 'src/components/navigation/CrashPage';
