export { AppRoot as default } from '@/features/startup/AppRoot';

export const unstable_settings = { anchor: 'index' };
