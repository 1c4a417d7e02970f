import { SHORTEST_PASSWORD } from 'domain/account/requests';
import type { InputProps } from 'src/components/ui/fields/Input';
import { i18n } from 'src/locales/i18n';

type Traits = Omit<InputProps, 'value' | 'onChange'>;
type Kind = 'email' | 'password' | 'newPassword' | 'code';

/** Field props that tell keyboards and password managers what each field is. Enter submits. */
export function credentialFields<Control>(form: {
    control: Control;
    submit: () => void;
}): Record<Kind, Traits & { control: Control }> {
    const t = i18n.getFixedT(null, 'auth', 'fields');
    const shared = { control: form.control, onSubmitEditing: form.submit };
    return {
        email: {
            ...shared,
            label: t('email'),
            inputMode: 'email',
            autoComplete: 'username',
            autoCapitalize: 'none',
            autoCorrect: false,
        },
        password: { ...shared, label: t('password'), autoComplete: 'current-password' },
        newPassword: {
            ...shared,
            label: t('newPassword'),
            hint: t('passwordHint', { count: SHORTEST_PASSWORD }),
            autoComplete: 'new-password',
            passwordRules: `minlength: ${SHORTEST_PASSWORD};`,
        },
        code: { ...shared, label: t('code'), inputMode: 'numeric', autoComplete: 'one-time-code' },
    };
}
