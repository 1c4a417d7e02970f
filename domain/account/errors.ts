import { defineErrors } from 'domain/input/fieldError';

export const accountError = defineErrors('account', {
    email: 'Enter an e-mail address, such as name@example.com',
    password: 'Enter your password',
    code: 'Enter the six digits from the e-mail',
    inviteCode: 'Enter the invite code from your clinic',
    role: 'Choose patient or professional',
    name: 'Enter your name',
    birthYear: 'Enter the year you were born',
    notAYear: 'Enter the year you were born, such as 1955',
    tooYoung: 'Check the year you were born',
    phone: 'Enter one phone number, such as 07700 900123',
    eventInFuture: 'This date is in the future',
    eventBeforeBirth: 'This date is before you were born',
    emailTaken: 'This address already has an account. Sign in instead',
    wrongCode: 'This code is wrong or has expired. Check it, or ask for a new one',
    wrongPassword: 'This password is not right',
    registeredPassword: 'Enter the password that you chose when you registered',
    inviteGone: 'This invite code is wrong, used or expired. Ask your clinic for a new one',
    shortPassword: 'Use at least {{min}} characters',
    heartRateRange: 'Enter a heart rate from {{min}} to {{max}}',
});
