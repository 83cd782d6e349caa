export { ErrorBoundary as ErrorPage } from 'expo-router';
