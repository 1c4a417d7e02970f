export { RootFrame as default } from 'src/components/navigation/RootFrame';
export { CrashPage as ErrorBoundary } from 'src/components/navigation/CrashPage';
