import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function neighbour(radio: HTMLElement, step: number | undefined): HTMLElement | undefined {
    const group = radio.closest('[role=radiogroup]');
    if (!step || !group) return undefined;
    const radios = Array.from(group.querySelectorAll<HTMLElement>('[role=radio]'));
    return radios.at((radios.indexOf(radio) + step) % radios.length);
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, currentTarget } = event;
    const chosen = key === ' ' ? currentTarget : neighbour(currentTarget, STEPS[key]);
    if (!chosen) return;
    event.preventDefault();
    chosen.focus();
    chosen.click();
}

/** Space and the arrow keys, which react-native-web does not give to radios and checkboxes. */
export const choiceKeys: object = Platform.OS === 'web' ? { onKeyDown } : {};
