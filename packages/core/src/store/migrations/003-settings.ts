export const SETTINGS = '';
