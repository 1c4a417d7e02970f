import { defineErrors } from 'domain/input/fieldError';

export const messageError = defineErrors('messages', {
    empty: 'Type a message',
});
