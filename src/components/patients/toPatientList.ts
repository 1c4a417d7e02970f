import { router } from 'expo-router';

export const toPatientList = (): void => router.dismissTo('/patients');
