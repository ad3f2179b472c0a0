export const APP_NAME = 'Gatepost';
