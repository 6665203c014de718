export { FatalErrorScreen as ErrorBoundary } from '@/features/shell/FatalErrorScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';
