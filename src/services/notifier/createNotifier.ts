export { createExpoNotifier as createNotifier } from './expoNotifier';
