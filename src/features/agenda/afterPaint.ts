export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Resolves once what has been rendered is on the screen. */
export async function afterPaint(): Promise<void> {
    await new Promise(requestAnimationFrame);
    await nextTask();
}
