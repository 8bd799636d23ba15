export { SearchScreen as default } from '@/features/search/SearchScreen';
export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
