/** Work that the phone starts now and then, when it has a network, also with the app closed. */
export interface BackgroundTask {
    /** Call it while the bundle loads: the phone may have started the app for this alone. */
    define: (work: () => Promise<void>) => void;
    enable: () => Promise<void>;
    disable: () => Promise<void>;
}
