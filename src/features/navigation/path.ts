import type { Href } from 'expo-router';

/** The address of one of the routes under `app/`. The compiler refuses any other. */
export type Path = Extract<Href, `/${string}`>;

type BelowPatient<Route> = Route extends `/patients/[patientId]${infer Rest}` ? Rest : never;

/** A page of the open folder: one of the patient's own, or one that only a professional has. */
export type FolderPath = Path | BelowPatient<Exclude<Href, string>['pathname']>;
